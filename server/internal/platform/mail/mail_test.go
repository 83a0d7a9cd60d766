package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/mail/mailtest"
)

func TestSend_DeliversHeadersAndAUnicodeBody(t *testing.T) {
	inbox := mailtest.NewInbox(t)

	err := inbox.Mailer.Send(t.Context(), mail.Message{To: "to@test.example", ReplyTo: "reply@test.example", Subject: "Order", Body: "Grüße"})

	require.NoError(t, err)
	actual := inbox.ReceiveMessage()
	assert.Equal(t, "<to@test.example>", actual.Header.Get("To"))
	assert.Equal(t, "<reply@test.example>", actual.Header.Get("Reply-To"))
	assert.Equal(t, "Grüße", strings.TrimSpace(actual.Body))
}

func TestSend_WithAttachment_NamesTheFile(t *testing.T) {
	inbox := mailtest.NewInbox(t)
	attachments := []mail.Attachment{{FileName: "INV-1.pdf", Content: []byte("%PDF")}}

	require.NoError(t, inbox.Mailer.Send(t.Context(), mail.Message{To: "to@test.example", Attachments: attachments}))

	assert.Contains(t, inbox.ReceiveMessage().Body, `filename="INV-1.pdf"`)
}

func TestNewSMTP_AnotherScheme_NamesTheVariable(t *testing.T) {
	_, err := mail.NewSMTP("https://mail.test.example", "from@test.example")

	assert.ErrorContains(t, err, "SMTP_URL")
}
