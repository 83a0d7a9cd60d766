package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"taktline/server/internal/identity"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
)

// resetPassword generates the password, because one given as an argument would stay in the shell's history.
func resetPassword(ctx context.Context, settings config.Config, db *database.DB, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: taktline reset-password <email>")
	}
	password := rand.Text()
	passwordHash, err := identity.HashPassword(password, settings.PasswordHashCost)
	if err != nil {
		return err
	}
	err = db.Transact(ctx, func(tx *database.Tx) error { return identity.ResetPassword(ctx, tx, arguments[0], passwordHash) })
	if err != nil {
		return err
	}
	fmt.Println(password)
	return nil
}
