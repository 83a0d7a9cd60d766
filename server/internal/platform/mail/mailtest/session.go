package mailtest

import (
	"io"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// session implements smtp.AuthSession for one connection.
type session struct {
	inbox        *Inbox
	isAuthorized bool
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.isAuthorized = password == Password; !s.isAuthorized {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "No such mailbox"}
	}
	return nil
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err == nil {
		s.inbox.messages <- content
	}
	return err
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
