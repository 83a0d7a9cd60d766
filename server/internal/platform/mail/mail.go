// Package mail sends email.
package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

const minPermanentReplyCode = 500

// Message is a plain text email.
type Message struct {
	To          string
	ReplyTo     string
	Subject     string
	Body        string
	Attachments []Attachment
}

// Attachment is a file in a message.
type Attachment struct {
	FileName string
	Content  []byte
}

// ErrRefused marks a permanent failure of one message, such as an unknown recipient.
var ErrRefused = errors.New("the message was refused")

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTP delivers messages to an SMTP server.
type SMTP struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTP parses smtps://user:password@host (TLS) or smtp://user:password@host:port (STARTTLS).
// STARTTLS is mandatory with credentials, and used when offered without them.
// extraOptions apply after those of the URL.
func NewSMTP(smtpURL, from string, extraOptions ...gomail.Option) (*SMTP, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://user:password@host:port")
	}
	port, options := gomail.DefaultPortTLS, []gomail.Option{gomail.WithTLSPolicy(gomail.TLSOpportunistic)}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = []gomail.Option{
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()),
			gomail.WithPassword(password),
		}
	}
	if address.Scheme == "smtps" {
		port, options = gomail.DefaultPortSSL, append(options, gomail.WithSSL())
	}
	if explicitPort, err := strconv.Atoi(address.Port()); err == nil {
		port = explicitPort
	}
	return &SMTP{host: address.Hostname(), from: from, options: slices.Concat(options, []gomail.Option{gomail.WithPort(port)}, extraOptions)}, nil
}

// Send implements Mailer.
func (s *SMTP) Send(ctx context.Context, message Message) error {
	envelope, err := s.buildEnvelope(message)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrRefused, err)
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, envelope)
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok && refusal.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w by SMTP server %s: %w", ErrRefused, s.host, refusal)
	}
	if err != nil {
		return fmt.Errorf("send through SMTP server %s: %w", s.host, err)
	}
	return nil
}

func (s *SMTP) buildEnvelope(message Message) (*gomail.Msg, error) {
	envelope := gomail.NewMsg()
	if err := envelope.From(s.from); err != nil {
		return nil, err
	}
	if err := envelope.To(message.To); err != nil {
		return nil, err
	}
	if message.ReplyTo != "" {
		if err := envelope.ReplyTo(message.ReplyTo); err != nil {
			return nil, err
		}
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)
	for _, attachment := range message.Attachments {
		if err := envelope.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content)); err != nil {
			return nil, err
		}
	}
	return envelope, nil
}
