package apptest

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/mail"
)

const (
	mailboxCapacity = 16
	mailboxTimeout  = 30 * time.Second
)

// Mailbox is a mailer that keeps its messages for a test.
type Mailbox chan mail.Message

// NewCompanyWithMailbox is NewCompany on a server that runs its jobs and delivers mail to the returned mailbox.
func NewCompanyWithMailbox(t *testing.T) (*Company, Mailbox) {
	t.Helper()
	t.Parallel()
	mailbox := make(Mailbox, mailboxCapacity)
	server := NewServer(t, func(options *Options) { options.Mailer = mailbox })
	server.StartBackground()
	return server.CreateCompany(), mailbox
}

// Send implements mail.Mailer.
func (m Mailbox) Send(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}

// WaitForMessage returns the next message.
func (m Mailbox) WaitForMessage(t *testing.T) mail.Message {
	t.Helper()
	select {
	case message := <-m:
		return message
	case <-time.After(mailboxTimeout):
		require.FailNow(t, "no message arrived before mailboxTimeout")
		return mail.Message{}
	}
}
