package identity_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
)

func signInAsAdmin(company *apptest.Company) identityapi.Tokens {
	return apptest.Decode[identityapi.Tokens](signIn(company.Server, company.AdminEmail, apptest.Password))
}

func refreshTokens(company *apptest.Company, tokens identityapi.Tokens) *apptest.Response {
	return company.Server.NewAnonymousClient().Post("/auth/refresh", apptest.JSON{"refresh_token": tokens.RefreshToken})
}

func failSignIn(server *apptest.Server, email string, attemptCount int) {
	for range attemptCount {
		signIn(server, email, "wrong").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestSignIn_EmailInAnotherCase_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)

	signIn(company.Server, strings.ToUpper(company.AdminEmail), apptest.Password).RequireSuccess()
}

func TestSignIn_UnknownEmail_AnswersAsForAWrongPassword(t *testing.T) {
	company := apptest.NewCompany(t)

	expected := signIn(company.Server, company.AdminEmail, "wrong")
	actual := signIn(company.Server, apptest.GenerateEmail(), "wrong")

	actual.RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, expected.Body, actual.Body)
}

func TestSignIn_PasswordWithMoreAfterItsFirst72Bytes_IsRefused(t *testing.T) {
	password := strings.Repeat("a", 72)
	company := apptest.NewCompany(t, apptest.JSON{"password": password})

	signIn(company.Server, company.AdminEmail, password+"b").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignIn_AfterTenFailures_RefusesTheCorrectPasswordFor15Minutes(t *testing.T) {
	company := apptest.NewCompany(t)
	failSignIn(company.Server, company.AdminEmail, 10)

	signIn(company.Server, company.AdminEmail, apptest.Password).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	company.Server.Clock.Advance(15 * time.Minute)
	signIn(company.Server, company.AdminEmail, apptest.Password).RequireSuccess()
}

func TestSignIn_ConcurrentFailures_RevealTenResults(t *testing.T) {
	company := apptest.NewCompany(t)
	var revealedCount atomic.Int32

	var group sync.WaitGroup
	for range 30 {
		group.Go(func() {
			if signIn(company.Server, company.AdminEmail, "wrong").Status == http.StatusUnauthorized {
				revealedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 10, revealedCount.Load())
}

func TestSignIn_ColleagueIsRateLimitedAtTheSameAddress_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)
	failSignIn(company.Server, apptest.GenerateEmail(), 10)

	signIn(company.Server, company.AdminEmail, apptest.Password).RequireSuccess()
}

func TestSignIn_SuccessesFromOneAddress_AreNotLimited(t *testing.T) {
	company := apptest.NewCompany(t)

	for range 310 {
		signIn(company.Server, company.AdminEmail, apptest.Password).RequireSuccess()
	}
}

func TestSignIn_After300FailuresFromOneAddress_IsRateLimited(t *testing.T) {
	company := apptest.NewCompany(t)
	for range 300 {
		failSignIn(company.Server, apptest.GenerateEmail(), 1)
	}

	signIn(company.Server, apptest.GenerateEmail(), "wrong").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestSignIn_AdminSetsAPasswordForARateLimitedUser_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)
	user := apptest.Decode[identityapi.User](company.Post("/users", company.BuildUser("Operator")))
	failSignIn(company.Server, user.Email, 10)

	updateUser(company.Client, user.ID, apptest.JSON{"password": "a new password"}).RequireSuccess()

	signIn(company.Server, user.Email, "a new password").RequireSuccess()
}

func TestAccessToken_After15Minutes_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	client := withToken(company.Server, signInAsAdmin(company).AccessToken)

	company.Server.Clock.Advance(15 * time.Minute)

	client.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshTokens_RotatesTheRefreshToken(t *testing.T) {
	company := apptest.NewCompany(t)
	first := signInAsAdmin(company)

	second := apptest.Decode[identityapi.Tokens](refreshTokens(company, first))

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	withToken(company.Server, second.AccessToken).Get("/me").RequireSuccess()
}

func TestRefreshTokens_RepeatedWithinTheGracePeriod_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)
	first := signInAsAdmin(company)
	refreshTokens(company, first).RequireSuccess()

	company.Server.Clock.Advance(30 * time.Second)

	refreshTokens(company, first).RequireSuccess()
}

func TestRefreshTokens_ReusedAfterTheGracePeriod_EndsOnlyThatSignIn(t *testing.T) {
	company := apptest.NewCompany(t)
	first, otherSignIn := signInAsAdmin(company), signInAsAdmin(company)
	second := apptest.Decode[identityapi.Tokens](refreshTokens(company, first))

	company.Server.Clock.Advance(2 * time.Minute)
	refreshTokens(company, first).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")

	refreshTokens(company, second).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
	refreshTokens(company, otherSignIn).RequireSuccess()
}

func TestRefreshTokens_After60Days_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	tokens := signInAsAdmin(company)

	company.Server.Clock.Advance(60 * 24 * time.Hour)

	refreshTokens(company, tokens).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestSignOut_VoidsTheRefreshToken(t *testing.T) {
	company := apptest.NewCompany(t)
	tokens := signInAsAdmin(company)

	company.Post("/auth/logout", apptest.JSON{"refresh_token": tokens.RefreshToken}).RequireSuccess()

	refreshTokens(company, tokens).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestChangePassword_WrongCurrentPassword_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Put("/me/password", apptest.JSON{"current_password": "wrong", "password": "a new password"}).
		RequireInvalidField("current_password")
}

func TestChangePassword_ReplacesEverySignInWithANewOne(t *testing.T) {
	company := apptest.NewCompany(t)
	earlier := signInAsAdmin(company)

	current := apptest.Decode[identityapi.Tokens](
		company.Put("/me/password", apptest.JSON{"current_password": apptest.Password, "password": "a new password"}))

	refreshTokens(company, earlier).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
	refreshTokens(company, current).RequireSuccess()
}

func TestChangePassword_EndsEarlierAccessTokens(t *testing.T) {
	company := apptest.NewCompany(t)
	otherPhone := withToken(company.Server, signInAsAdmin(company).AccessToken)

	company.Put("/me/password", apptest.JSON{"current_password": apptest.Password, "password": "a new password"}).RequireSuccess()

	otherPhone.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOut_EndsOnlyItsOwnAccessToken(t *testing.T) {
	company := apptest.NewCompany(t)
	tokens := signInAsAdmin(company)

	company.Post("/auth/logout", apptest.JSON{"refresh_token": tokens.RefreshToken}).RequireSuccess()

	withToken(company.Server, tokens.AccessToken).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	company.Get("/me").RequireSuccess()
}

func TestUpdateProfile_ChangesTheName(t *testing.T) {
	operator := apptest.NewCompany(t).CreateUser("Operator")

	me := apptest.Decode[identityapi.Me](operator.Put("/me/profile", apptest.JSON{"name": " Ana Ruiz "}))

	assert.Equal(t, "Ana Ruiz", me.Name)
}
