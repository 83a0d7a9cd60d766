package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/mail/mailtest"
)

// createCertificate returns a server's TLS settings, and the client option that trusts its certificate.
func createCertificate() (*tls.Config, gomail.Option) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	return &tls.Config{Certificates: certificateSource.TLS.Certificates}, gomail.WithTLSConfig(&tls.Config{RootCAs: roots, ServerName: "127.0.0.1"})
}

func newStartTLSInbox(t *testing.T) (*mailtest.Inbox, gomail.Option) {
	config, trustOption := createCertificate()
	return mailtest.NewInbox(t, func(server *smtp.Server) { server.TLSConfig = config }), trustOption
}

func sendWithPassword(t *testing.T, inbox *mailtest.Inbox, password string, options ...gomail.Option) error {
	address, err := url.Parse(inbox.URL)
	require.NoError(t, err)
	address.User = url.UserPassword("taktline", password)
	mailer, err := mail.NewSMTP(address.String(), mailtest.Sender, options...)
	require.NoError(t, err)
	return mailer.Send(t.Context(), mail.Message{To: "to@test.example", Subject: "Order"})
}

func TestSend_StartTLSAndPassword_Delivers(t *testing.T) {
	inbox, trustOption := newStartTLSInbox(t)

	require.NoError(t, sendWithPassword(t, inbox, mailtest.Password, trustOption))

	assert.Equal(t, "Order", inbox.ReceiveMessage().Header.Get("Subject"))
}

func TestSend_WrongPassword_NamesTheCauseWithoutThePassword(t *testing.T) {
	inbox, trustOption := newStartTLSInbox(t)

	err := sendWithPassword(t, inbox, "mistyped", trustOption)

	require.ErrorContains(t, err, "Authentication failed")
	assert.NotContains(t, err.Error(), "mistyped")
	assert.NotErrorIs(t, err, mail.ErrRefused)
}

func TestSend_StartTLSWithAnUntrustedCertificate_Fails(t *testing.T) {
	inbox, _ := newStartTLSInbox(t)

	assert.ErrorContains(t, sendWithPassword(t, inbox, mailtest.Password), "certificate")
}

func TestSend_PasswordForAServerWithoutStartTLS_Fails(t *testing.T) {
	inbox := mailtest.NewInbox(t, func(server *smtp.Server) { server.AllowInsecureAuth = true })

	assert.ErrorContains(t, sendWithPassword(t, inbox, mailtest.Password), "STARTTLS")
}

func TestSend_SMTPSAndPassword_Delivers(t *testing.T) {
	config, trustOption := createCertificate()
	inbox := mailtest.NewSMTPSInbox(t, config)

	require.NoError(t, sendWithPassword(t, inbox, mailtest.Password, trustOption))

	assert.Equal(t, "Order", inbox.ReceiveMessage().Header.Get("Subject"))
}

func TestSend_SMTPSWithAnUntrustedCertificate_Fails(t *testing.T) {
	config, _ := createCertificate()

	assert.ErrorContains(t, sendWithPassword(t, mailtest.NewSMTPSInbox(t, config), mailtest.Password), "certificate")
}
