package identity_test

import (
	"crypto/sha256"
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/mail/mailtest"
)

var linkPattern = regexp.MustCompile(`https://taktline\.example/auth/link\?\S+`)

// mailCompany is a company whose server sends mail to inbox over SMTP.
type mailCompany struct {
	*apptest.Company
	inbox *mailtest.Inbox
	t     *testing.T
}

func newMailCompany(t *testing.T) mailCompany {
	t.Parallel()
	inbox := mailtest.NewInbox(t)
	server := apptest.NewServer(t, func(options *apptest.Options) { options.Mailer = inbox.Mailer })
	server.StartBackground()
	return mailCompany{Company: server.CreateCompany(), inbox: inbox, t: t}
}

func (c mailCompany) receiveLink() *url.URL {
	link, err := url.Parse(linkPattern.FindString(c.inbox.ReceiveMessage().Body))
	require.NoError(c.t, err)
	return link
}

func (c mailCompany) requestLink(overrides ...apptest.JSON) *url.URL {
	c.Post("/auth/magic", apptest.JSON{"email": c.AdminEmail}.With(overrides...)).RequireSuccess()
	return c.receiveLink()
}

func (c mailCompany) verifyLink(link *url.URL, overrides ...apptest.JSON) *apptest.Response {
	return c.Server.NewAnonymousClient().Post("/auth/magic/verify", apptest.JSON{"code": link.Query().Get("code")}.With(overrides...))
}

func TestVerifyLink_SignsInTheRecipient(t *testing.T) {
	company := newMailCompany(t)

	tokens := apptest.Decode[identityapi.Tokens](company.verifyLink(company.requestLink()))

	assert.Equal(t, company.UserID, apptest.Decode[identityapi.Me](withToken(company.Server, tokens.AccessToken).Get("/me")).ID)
}

func TestVerifyLink_SecondUse_IsRefused(t *testing.T) {
	company := newMailCompany(t)
	link := company.requestLink()
	company.verifyLink(link).RequireSuccess()

	company.verifyLink(link).RequireProblem(http.StatusUnauthorized, "invalid_link")
}

func TestVerifyLink_After15Minutes_IsRefused(t *testing.T) {
	company := newMailCompany(t)
	link := company.requestLink()

	company.Server.Clock.Advance(15 * time.Minute)

	company.verifyLink(link).RequireProblem(http.StatusUnauthorized, "invalid_link")
}

func TestVerifyLink_DeactivatedUser_IsRefused(t *testing.T) {
	company := newMailCompany(t)
	user := apptest.Decode[identityapi.User](company.Post("/users", company.BuildUser("Sales")))
	link := company.requestLink(apptest.JSON{"email": user.Email})

	company.Post("/users/"+user.ID.String()+"/deactivate", nil).RequireSuccess()

	company.verifyLink(link).RequireProblem(http.StatusUnauthorized, "invalid_link")
}

func TestGetLinkPage_LinksToTheAppAndLeavesTheCodeUsable(t *testing.T) {
	company := newMailCompany(t)
	link := company.requestLink()

	page := company.Server.NewAnonymousClient().Get(link.RequestURI())

	assert.Contains(t, string(page.Body), `href="taktline://sign-in-link?code=`+link.Query().Get("code"))
	company.verifyLink(link).RequireSuccess()
}

func TestRequestLink_StoresTheCodeOnlyAsAHash(t *testing.T) {
	company := newMailCompany(t)
	code := company.requestLink().Query().Get("code")

	var storedHash []byte
	require.NoError(t, company.Server.DB.Pool.QueryRow(t.Context(), "SELECT code_hash FROM link_codes").Scan(&storedHash))

	expectedHash := sha256.Sum256([]byte(code))
	assert.Equal(t, expectedHash[:], storedHash)
}

func TestRequestLink_UnknownEmail_AnswersAsForAKnownOne(t *testing.T) {
	company := newMailCompany(t)

	unknown := company.Post("/auth/magic", apptest.JSON{"email": apptest.GenerateEmail()})
	known := company.Post("/auth/magic", apptest.JSON{"email": company.AdminEmail})

	assert.Equal(t, []int{http.StatusAccepted, http.StatusAccepted}, []int{unknown.Status, known.Status})
	assert.Equal(t, known.Body, unknown.Body)
	assert.Contains(t, company.inbox.ReceiveMessage().Header.Get("To"), company.AdminEmail)
}

func TestRequestLink_SixthForOneEmail_IsRateLimited(t *testing.T) {
	company := newMailCompany(t)
	body := apptest.JSON{"email": apptest.GenerateEmail()}
	for range 5 {
		company.Post("/auth/magic", body).RequireSuccess()
	}

	company.Post("/auth/magic", body).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestRequestLink_WithoutMail_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Post("/auth/magic", apptest.JSON{"email": company.AdminEmail}).RequireProblem(http.StatusConflict, "mail_not_configured")
}

func TestPasswordReset_ReplacesThePassword(t *testing.T) {
	company := newMailCompany(t)
	link := company.requestLink(apptest.JSON{"is_password_reset": true})

	company.verifyLink(link, apptest.JSON{"password": "a new password"}).RequireSuccess()

	assert.Equal(t, "password_reset", link.Query().Get("purpose"))
	signIn(company.Server, company.AdminEmail, "a new password").RequireSuccess()
	signIn(company.Server, company.AdminEmail, apptest.Password).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestPasswordReset_EndsEarlierSignIns(t *testing.T) {
	company := newMailCompany(t)
	earlier := signInAsAdmin(company.Company)

	company.verifyLink(company.requestLink(), apptest.JSON{"password": "a new password"}).RequireSuccess()

	refreshTokens(company.Company, earlier).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestCreateUser_WithoutPassword_MailsAnInvitationThatSetsOne(t *testing.T) {
	company := newMailCompany(t)
	body := company.BuildUser("Buyer")
	delete(body, "password")
	user := apptest.Decode[identityapi.User](company.Post("/users", body))

	link := company.receiveLink()
	company.verifyLink(link, apptest.JSON{"password": "a first password"}).RequireSuccess()

	assert.Equal(t, "invitation", link.Query().Get("purpose"))
	signIn(company.Server, user.Email, "a first password").RequireSuccess()
}

func TestInviteUser_MailsTheCompanyName(t *testing.T) {
	company := newMailCompany(t)

	company.Post("/users/"+company.CreateUser("Buyer").UserID.String()+"/invite", nil).RequireSuccess()

	assert.Equal(t, "Join Test Works on Taktline", company.inbox.ReceiveMessage().Header.Get("Subject"))
}
