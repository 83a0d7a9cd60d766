package main

import (
	"context"
	"fmt"
	"io"
	"strings"

	"taktline/server/internal/platform/mail"
)

// consoleMailer prints each message instead of sending it.
type consoleMailer struct{ output io.Writer }

func (m consoleMailer) Send(_ context.Context, message mail.Message) error {
	lines := []string{"--- Mail to " + message.To, "Subject: " + message.Subject, "", message.Body}
	for _, attachment := range message.Attachments {
		lines = append(lines, fmt.Sprintf("Attachment: %s (%d bytes)", attachment.FileName, len(attachment.Content)))
	}
	_, err := fmt.Fprintln(m.output, strings.Join(append(lines, "--- End of mail"), "\n"))
	return err
}
