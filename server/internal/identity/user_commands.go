package identity

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// createUser creates a user and sends no invitation. It ignores input.Password: hashing is slow,
// so the caller passes passwordHash from HashPassword, or nil for a user without a password.
func createUser(ctx context.Context, tx *database.Tx, input identityapi.UserInput, passwordHash *string) (identityapi.User, error) {
	siteIDs, departmentIDs, err := checkAssignments(ctx, tx, input)
	if err != nil {
		return identityapi.User{}, err
	}
	id := uuid.Must(uuid.NewV7())
	err = db.New(tx).InsertUser(ctx, db.InsertUserParams{
		ID:            id,
		CompanyID:     tx.Actor.CompanyID,
		Email:         strings.TrimSpace(input.Email),
		Name:          strings.TrimSpace(input.Name),
		PasswordHash:  passwordHash,
		RoleID:        input.RoleID,
		SiteIds:       siteIDs,
		DepartmentIds: departmentIDs,
	})
	if err != nil {
		return identityapi.User{}, err
	}
	tx.Publish(commonapi.RecordTypeUser, event.Created, id, uuid.Nil)
	return getUser(ctx, tx, id)
}

// updateUser keeps the stored password if passwordHash is nil.
func updateUser(ctx context.Context, tx *database.Tx, id uuid.UUID, input identityapi.UserInput, passwordHash *string) (identityapi.User, error) {
	queries := db.New(tx)
	err := changeAccess(ctx, tx, func() error {
		stored, err := lockManagedUser(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
			return err
		}
		siteIDs, departmentIDs, err := checkAssignments(ctx, tx, input)
		if err != nil {
			return err
		}
		email := strings.TrimSpace(input.Email)
		if passwordHash != nil || !strings.EqualFold(email, stored.Email) {
			if err := queries.DeleteUserSignIns(ctx, db.DeleteUserSignInsParams{UserID: id}); err != nil {
				return err
			}
		}
		if passwordHash != nil {
			if err := passwordFailureLimit.resetEmail(ctx, tx, email); err != nil {
				return err
			}
		}
		return queries.UpdateUser(ctx, db.UpdateUserParams{
			ID:            id,
			CompanyID:     tx.Actor.CompanyID,
			Email:         email,
			Name:          strings.TrimSpace(input.Name),
			PasswordHash:  passwordHash,
			RoleID:        input.RoleID,
			SiteIds:       siteIDs,
			DepartmentIds: departmentIDs,
		})
	})
	if err != nil {
		return identityapi.User{}, err
	}
	tx.Publish(commonapi.RecordTypeUser, event.Updated, id, uuid.Nil)
	return getUser(ctx, tx, id)
}

func setUserActive(ctx context.Context, tx *database.Tx, id uuid.UUID, isActive bool) (identityapi.User, error) {
	queries := db.New(tx)
	err := changeAccess(ctx, tx, func() error {
		if _, err := lockManagedUser(ctx, tx, id); err != nil {
			return err
		}
		if !isActive {
			if err := queries.DeleteUserSignIns(ctx, db.DeleteUserSignInsParams{UserID: id}); err != nil {
				return err
			}
		}
		return queries.SetUserActive(ctx, db.SetUserActiveParams{ID: id, CompanyID: tx.Actor.CompanyID, Active: isActive})
	})
	if err != nil {
		return identityapi.User{}, err
	}
	tx.Publish(commonapi.RecordTypeUser, event.Updated, id, uuid.Nil)
	return getUser(ctx, tx, id)
}

// lockManagedUser locks and returns a user whom the actor may change.
func lockManagedUser(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.User, error) {
	if _, err := db.New(tx).LockUser(ctx, db.LockUserParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return db.User{}, database.MapNoRows(err, commonapi.RecordTypeUser, id)
	}
	row, err := getUserRow(ctx, tx, id)
	if err != nil {
		return db.User{}, err
	}
	return row.User, checkHoldsAccess(tx.Actor, row.Permissions, row.User.SiteIds)
}

// checkAssignments verifies the role, sites and departments of input, and returns the normalised ids.
func checkAssignments(ctx context.Context, tx *database.Tx, input identityapi.UserInput) (siteIDs, departmentIDs []uuid.UUID, err error) {
	siteIDs, departmentIDs = normalizeIDs(input.SiteIds), normalizeIDs(optional.Get(input.DepartmentIds))
	if err := checkGrant(ctx, tx, input.RoleID, siteIDs); err != nil {
		return nil, nil, err
	}
	departmentCount, err := db.New(tx).CountDepartments(ctx, db.CountDepartmentsParams{
		CompanyID: tx.Actor.CompanyID, Ids: departmentIDs, SiteIds: siteIDs,
	})
	if err == nil && int(departmentCount) != len(departmentIDs) {
		err = apperror.Invalid("department_ids", "department_outside_sites", "every department must belong to one of site_ids")
	}
	return siteIDs, departmentIDs, err
}
