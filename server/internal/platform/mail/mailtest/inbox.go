// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"bytes"
	"crypto/tls"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/mail"
)

const (
	// Sender is the address that an inbox's Mailer sends from.
	Sender = "Taktline <taktline@test.example>"
	// UnknownRecipient is the one address that an inbox refuses.
	UnknownRecipient = "unknown@test.example"
	// Password is the one password that an inbox accepts.
	Password = "p@ss word"

	listenAddress  = "127.0.0.1:0"
	receiveTimeout = 20 * time.Second
	inboxCapacity  = 100
)

// Inbox is an SMTP server that keeps the messages it receives.
type Inbox struct {
	// URL is the inbox's address as an SMTP_URL.
	URL    string
	Mailer *mail.SMTP
	// IsDown makes the inbox close each connection before its greeting.
	IsDown   atomic.Bool
	messages chan []byte
	t        testing.TB
}

// Message is a received message. Body is decoded if the message has one part.
type Message struct {
	Header netmail.Header
	Body   string
}

// NewInbox listens on a free port until the test ends. Once options give it a TLSConfig, it offers STARTTLS and
// requires authentication.
func NewInbox(t testing.TB, options ...func(*smtp.Server)) *Inbox {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", listenAddress)
	require.NoError(t, err)
	return startInbox(t, "smtp", listener, options...)
}

// NewSMTPSInbox is NewInbox for connections that begin with a TLS handshake. It requires authentication.
func NewSMTPSInbox(t testing.TB, config *tls.Config) *Inbox {
	listener, err := tls.Listen("tcp", listenAddress, config)
	require.NoError(t, err)
	return startInbox(t, "smtps", listener, func(server *smtp.Server) { server.TLSConfig = config })
}

func startInbox(t testing.TB, scheme string, listener net.Listener, options ...func(*smtp.Server)) *Inbox {
	inbox := &Inbox{URL: scheme + "://" + listener.Addr().String(), messages: make(chan []byte, inboxCapacity), t: t}
	var err error
	inbox.Mailer, err = mail.NewSMTP(inbox.URL, Sender)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{inbox: inbox, isAuthorized: connection.Server().TLSConfig == nil}, nil
	}))
	for _, option := range options {
		option(server)
	}
	go func() { _ = server.Serve(faultyListener{listener, inbox}) }() // Returns when the listener closes.
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return inbox
}

// ReceiveMessage waits for the next message.
func (i *Inbox) ReceiveMessage() Message {
	i.t.Helper()
	var content []byte
	select {
	case content = <-i.messages:
	case <-time.After(receiveTimeout):
		i.t.Fatalf("no message arrived within %s", receiveTimeout)
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	require.NoError(i.t, err)
	reader := message.Body
	if message.Header.Get("Content-Transfer-Encoding") == "quoted-printable" {
		reader = quotedprintable.NewReader(reader)
	}
	body, err := io.ReadAll(reader)
	require.NoError(i.t, err)
	return Message{Header: message.Header, Body: string(body)}
}

type faultyListener struct {
	net.Listener
	inbox *Inbox
}

func (l faultyListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil || !l.inbox.IsDown.Load() {
			return connection, err
		}
		_ = connection.Close() // The sender reports the failure.
	}
}
