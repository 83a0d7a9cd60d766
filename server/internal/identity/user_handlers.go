package identity

import (
	"context"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListRoles(ctx context.Context, request identityapi.ListRolesRequestObject) (identityapi.ListRolesResponseObject, error) {
	page, err := listRoles(ctx, h.DB.Read(ctx), request.Params)
	return identityapi.ListRoles200JSONResponse(page), err
}

func (h handlers) GetRole(ctx context.Context, request identityapi.GetRoleRequestObject) (identityapi.GetRoleResponseObject, error) {
	role, err := getRole(ctx, h.DB.Read(ctx), request.ID)
	return identityapi.GetRole200JSONResponse(role), err
}

func (h handlers) CreateRole(ctx context.Context, request identityapi.CreateRoleRequestObject) (identityapi.CreateRoleResponseObject, error) {
	role, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Role, error) {
		return createRole(ctx, tx, *request.Body)
	})
	return identityapi.CreateRole201JSONResponse(role), err
}

func (h handlers) UpdateRole(ctx context.Context, request identityapi.UpdateRoleRequestObject) (identityapi.UpdateRoleResponseObject, error) {
	role, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Role, error) {
		return updateRole(ctx, tx, request.ID, *request.Body)
	})
	return identityapi.UpdateRole200JSONResponse(role), err
}

func (h handlers) DeleteRole(ctx context.Context, request identityapi.DeleteRoleRequestObject) (identityapi.DeleteRoleResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteRole(ctx, tx, request.ID) })
	return identityapi.DeleteRole204Response{}, err
}

func (h handlers) ListUsers(ctx context.Context, request identityapi.ListUsersRequestObject) (identityapi.ListUsersResponseObject, error) {
	page, err := listUsers(ctx, h.DB.Read(ctx), request.Params)
	return identityapi.ListUsers200JSONResponse(page), err
}

func (h handlers) ListColleagues(ctx context.Context, request identityapi.ListColleaguesRequestObject) (identityapi.ListColleaguesResponseObject, error) {
	page, err := listColleagues(ctx, h.DB.Read(ctx), request.Params)
	return identityapi.ListColleagues200JSONResponse(page), err
}

func (h handlers) GetUser(ctx context.Context, request identityapi.GetUserRequestObject) (identityapi.GetUserResponseObject, error) {
	user, err := getUser(ctx, h.DB.Read(ctx), request.ID)
	return identityapi.GetUser200JSONResponse(user), err
}

func (h handlers) CreateUser(ctx context.Context, request identityapi.CreateUserRequestObject) (identityapi.CreateUserResponseObject, error) {
	passwordHash, err := hashOptionalPassword(request.Body.Password, h.Config.PasswordHashCost)
	if err != nil {
		return nil, err
	}
	user, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.User, error) {
		user, err := createUser(ctx, tx, *request.Body, passwordHash)
		if err != nil || user.HasPassword || h.Mailer == nil {
			return user, err
		}
		return inviteUser(ctx, tx, h.Host, user.ID)
	})
	return identityapi.CreateUser201JSONResponse(user), err
}

func (h handlers) UpdateUser(ctx context.Context, request identityapi.UpdateUserRequestObject) (identityapi.UpdateUserResponseObject, error) {
	passwordHash, err := hashOptionalPassword(request.Body.Password, h.Config.PasswordHashCost)
	if err != nil {
		return nil, err
	}
	user, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.User, error) {
		return updateUser(ctx, tx, request.ID, *request.Body, passwordHash)
	})
	return identityapi.UpdateUser200JSONResponse(user), err
}

func (h handlers) DeactivateUser(ctx context.Context, request identityapi.DeactivateUserRequestObject) (identityapi.DeactivateUserResponseObject, error) {
	user, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.User, error) {
		return setUserActive(ctx, tx, request.ID, false)
	})
	return identityapi.DeactivateUser200JSONResponse(user), err
}

func (h handlers) ActivateUser(ctx context.Context, request identityapi.ActivateUserRequestObject) (identityapi.ActivateUserResponseObject, error) {
	user, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.User, error) {
		return setUserActive(ctx, tx, request.ID, true)
	})
	return identityapi.ActivateUser200JSONResponse(user), err
}

func (h handlers) InviteUser(ctx context.Context, request identityapi.InviteUserRequestObject) (identityapi.InviteUserResponseObject, error) {
	user, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.User, error) {
		return inviteUser(ctx, tx, h.Host, request.ID)
	})
	return identityapi.InviteUser200JSONResponse(user), err
}

func (h handlers) ListAPIKeys(ctx context.Context, request identityapi.ListAPIKeysRequestObject) (identityapi.ListAPIKeysResponseObject, error) {
	page, err := listAPIKeys(ctx, h.DB.Read(ctx), request.Params)
	return identityapi.ListAPIKeys200JSONResponse(page), err
}

func (h handlers) CreateAPIKey(ctx context.Context, request identityapi.CreateAPIKeyRequestObject) (identityapi.CreateAPIKeyResponseObject, error) {
	key, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.APIKey, error) {
		return createAPIKey(ctx, tx, *request.Body)
	})
	return identityapi.CreateAPIKey201JSONResponse(key), err
}

func (h handlers) RevokeAPIKey(ctx context.Context, request identityapi.RevokeAPIKeyRequestObject) (identityapi.RevokeAPIKeyResponseObject, error) {
	key, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.APIKey, error) {
		return revokeAPIKey(ctx, tx, request.ID)
	})
	return identityapi.RevokeAPIKey200JSONResponse(key), err
}
