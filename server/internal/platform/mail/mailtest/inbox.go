// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/mail"
)

const (
	receiveTimeout = 20 * time.Second
	inboxCapacity  = 100
)

// Inbox accepts every message that its Mailer sends.
type Inbox struct {
	// URL is the inbox's address as an SMTP_URL.
	URL      string
	Mailer   *mail.SMTP
	messages chan []byte
	t        testing.TB
}

// Message is a received message. Body is decoded if the message has one part.
type Message struct {
	Header netmail.Header
	Body   string
}

// NewInbox listens on a free port until the test ends.
func NewInbox(t testing.TB) *Inbox {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	smtpURL := "smtp://" + listener.Addr().String()
	mailer, err := mail.NewSMTP(smtpURL, "Taktline <taktline@test.example>")
	require.NoError(t, err)
	inbox := &Inbox{URL: smtpURL, Mailer: mailer, messages: make(chan []byte, inboxCapacity), t: t}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go inbox.serveConnection(textproto.NewConn(connection))
		}
	}()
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

// serveConnection returns on any connection error, which the sender then reports.
func (i *Inbox) serveConnection(connection *textproto.Conn) {
	defer func() { _ = connection.Close() }()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		if err != nil {
			return
		}
		reply = "250 ok"
		switch strings.ToUpper(command) {
		case "QUIT":
			reply = "221 closing"
		case "DATA":
			if connection.PrintfLine("354 send the message") != nil {
				return
			}
			content, err := connection.ReadDotBytes()
			if err != nil {
				return
			}
			i.messages <- content
		}
	}
}
