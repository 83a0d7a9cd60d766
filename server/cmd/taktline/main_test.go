package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
)

// captureOutput runs a command on server's database and returns its standard output.
func captureOutput(t *testing.T, server *apptest.Server, arguments ...string) (string, error) {
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	t.Setenv("JWT_SECRET", string(server.Config.JWTSecret))
	file, err := os.Create(filepath.Join(t.TempDir(), "stdout"))
	require.NoError(t, err)
	originalOutput := os.Stdout
	os.Stdout = file
	commandErr := runCommand(arguments)
	os.Stdout = originalOutput
	require.NoError(t, file.Close())
	output, err := os.ReadFile(file.Name())
	require.NoError(t, err)
	return strings.TrimSpace(string(output)), commandErr
}

func TestResetPassword_PrintsAPasswordThatSignsIn(t *testing.T) {
	company := apptest.NewServer(t).CreateCompany()

	password, err := captureOutput(t, company.Server, "reset-password", company.AdminEmail)

	require.NoError(t, err)
	company.Post("/auth/login", apptest.JSON{"email": company.AdminEmail, "password": password}).RequireSuccess()
}

func TestResetPassword_UnknownEmail_NamesIt(t *testing.T) {
	_, err := captureOutput(t, apptest.NewServer(t), "reset-password", "nobody@test.example")

	assert.ErrorContains(t, err, "nobody@test.example does not exist")
}

func TestRunCommand_WithoutSettings_NamesEachMissingVariable(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("JWT_SECRET", "")

	err := runCommand([]string{"serve"})

	assert.EqualError(t, err, "DATABASE_URL is required\nJWT_SECRET must have at least 32 bytes")
}
