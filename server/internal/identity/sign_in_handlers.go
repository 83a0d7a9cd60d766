package identity

import (
	"context"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) SignIn(ctx context.Context, request identityapi.SignInRequestObject) (identityapi.SignInResponseObject, error) {
	tokens, err := signInWithPassword(ctx, h.DB, h.Config, *request.Body)
	return identityapi.SignIn200JSONResponse(tokens), err
}

func (h handlers) RefreshTokens(ctx context.Context, request identityapi.RefreshTokensRequestObject) (identityapi.RefreshTokensResponseObject, error) {
	tokens, err := refreshTokens(ctx, h.DB, h.Config.JWTSecret, request.Body.RefreshToken)
	return identityapi.RefreshTokens200JSONResponse(tokens), err
}

func (h handlers) SignOut(ctx context.Context, request identityapi.SignOutRequestObject) (identityapi.SignOutResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return endSignIn(ctx, tx, request.Body.RefreshToken) })
	return identityapi.SignOut204Response{}, err
}

func (h handlers) GetMe(ctx context.Context, _ identityapi.GetMeRequestObject) (identityapi.GetMeResponseObject, error) {
	me, err := getMe(ctx, h.DB.Read(ctx))
	return identityapi.GetMe200JSONResponse(me), err
}

func (h handlers) UpdateProfile(ctx context.Context, request identityapi.UpdateProfileRequestObject) (identityapi.UpdateProfileResponseObject, error) {
	me, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Me, error) {
		return updateProfile(ctx, tx, *request.Body)
	})
	return identityapi.UpdateProfile200JSONResponse(me), err
}

func (h handlers) ChangePassword(ctx context.Context, request identityapi.ChangePasswordRequestObject) (identityapi.ChangePasswordResponseObject, error) {
	tokens, err := changePassword(ctx, h.DB, h.Config, *request.Body)
	return identityapi.ChangePassword200JSONResponse(tokens), err
}

func (h handlers) RequestLink(ctx context.Context, request identityapi.RequestLinkRequestObject) (identityapi.RequestLinkResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return requestLink(ctx, tx, h.Host, *request.Body) })
	return identityapi.RequestLink202Response{}, err
}

func (h handlers) VerifyLink(ctx context.Context, request identityapi.VerifyLinkRequestObject) (identityapi.VerifyLinkResponseObject, error) {
	tokens, err := verifyLink(ctx, h.DB, h.Config, *request.Body)
	return identityapi.VerifyLink200JSONResponse(tokens), err
}

func (h handlers) GetLinkPage(_ context.Context, request identityapi.GetLinkPageRequestObject) (identityapi.GetLinkPageResponseObject, error) {
	return linkPage{AppURL: buildAppURL(h.Config.PublicURL, request.Params)}, nil
}
