package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/database"
)

const (
	lockTimeout      = 30 * time.Second
	lockPollInterval = 5 * time.Millisecond
	// trialCount repeats a race whose order a test cannot control.
	trialCount = 20
)

// sendDuring runs change, and commits it once request has finished or waits for a lock.
func sendDuring(t *testing.T, company *apptest.Company, change func(tx *database.Tx) error, request func() *apptest.Response) *apptest.Response {
	const sql = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
	responses := make(chan *apptest.Response, 1)
	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		require.NoError(t, change(tx))
		go func() { responses <- request() }()
		require.Eventually(t, func() (isWaiting bool) {
			err := company.Server.DB.Pool.QueryRow(t.Context(), sql).Scan(&isWaiting)
			return err == nil && (isWaiting || len(responses) > 0)
		}, lockTimeout, lockPollInterval)
		return nil
	}))
	return <-responses
}

func sendDuringPasswordReset(t *testing.T, company *apptest.Company, request func() *apptest.Response) *apptest.Response {
	return sendDuring(t, company, func(tx *database.Tx) error {
		return identity.ResetPassword(t.Context(), tx, company.AdminEmail, "another hash")
	}, request)
}

// requireRefreshesEnd refreshes tokens in a loop while endSignIn runs, and requires that the newest ones are void afterwards.
func requireRefreshesEnd(company *apptest.Company, tokens identityapi.Tokens, endSignIn func()) {
	ended := make(chan struct{}, 1)
	go func() {
		endSignIn()
		ended <- struct{}{}
	}()
	for len(ended) == 0 {
		if response := refreshTokens(company, tokens); response.Status == http.StatusOK {
			tokens = apptest.Decode[identityapi.Tokens](response)
		}
	}
	refreshTokens(company, tokens).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestSignIn_OldPasswordDuringAReset_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	response := sendDuringPasswordReset(t, company, func() *apptest.Response {
		return signIn(company.Server, company.AdminEmail, apptest.Password)
	})

	response.RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestChangePassword_OldPasswordDuringAReset_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	response := sendDuringPasswordReset(t, company, func() *apptest.Response {
		return company.Put("/me/password", apptest.JSON{"current_password": apptest.Password, "password": "a new password"})
	})

	response.RequireInvalidField("current_password")
}

func TestRefreshTokens_WhileAnAdminSetsThePassword_DoesNotOutliveIt(t *testing.T) {
	company := apptest.NewCompany(t)
	user := apptest.Decode[identityapi.User](company.Post("/users", company.BuildUser("Sales")))

	for range trialCount {
		requireRefreshesEnd(company, apptest.Decode[identityapi.Tokens](signIn(company.Server, user.Email, apptest.Password)), func() {
			updateUser(company.Client, user.ID, apptest.JSON{"password": apptest.Password})
		})
	}
}

func TestRefreshTokens_DuringASignOut_DoesNotOutliveIt(t *testing.T) {
	company := apptest.NewCompany(t)

	for range trialCount {
		tokens := signInAsAdmin(company)
		requireRefreshesEnd(company, tokens, func() { company.Post("/auth/logout", apptest.JSON{"refresh_token": tokens.RefreshToken}) })
	}
}

func TestUpdateUser_DuringAnotherChangeOfTheUser_IsAVersionConflict(t *testing.T) {
	company := apptest.NewCompany(t)
	userID := company.CreateUser("Sales").UserID

	response := sendDuring(t, company, func(tx *database.Tx) error {
		_, err := tx.Exec(t.Context(), "UPDATE users SET name = 'Ana', version = version + 1 WHERE id = $1", userID)
		return err
	}, func() *apptest.Response { return updateUser(company.Client, userID, apptest.JSON{}) })

	response.RequireProblem(http.StatusConflict, "version_conflict")
}
