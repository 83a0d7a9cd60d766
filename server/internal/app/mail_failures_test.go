package app_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/mail/mailtest"
	"taktline/server/internal/tasks/tasksapi"
)

// mailCompany is a company whose server has an SMTP server, and does not run its jobs yet.
type mailCompany struct {
	*apptest.Company
	inbox *mailtest.Inbox
	t     *testing.T
}

func newMailCompany(t *testing.T) mailCompany {
	t.Parallel()
	inbox := mailtest.NewInbox(t)
	server := apptest.NewServer(t, func(options *apptest.Options) { options.Mailer = inbox.Mailer })
	return mailCompany{Company: server.CreateCompany(), inbox: inbox, t: t}
}

// mailQuote returns the quote's id.
func (c mailCompany) mailQuote(sender *apptest.Client, recipient string) uuid.UUID {
	quote := c.CreateQuote(c.CreatePartner("Customer").ID, []apptest.JSON{{"item_id": c.CreateItem("BOLT").ID, "qty": "1", "price": "5"}})
	sender.Post(fmt.Sprintf("/quotes/%s/send", quote.ID), apptest.JSON{"email": recipient}).RequireSuccess()
	return quote.ID
}

// waitForFailureTask runs the jobs, and returns the only task of client.
func (c mailCompany) waitForFailureTask(client *apptest.Client) tasksapi.Task {
	c.Server.StartBackground()
	c.Server.WaitForJob("report_mail_failure", "state = 'completed'")
	tasks := apptest.Decode[tasksapi.TaskPage](client.Get("/tasks")).Data
	require.Len(c.t, tasks, 1)
	return apptest.Decode[tasksapi.Task](client.Get("/tasks/" + tasks[0].ID.String()))
}

func TestDocumentMail_ServerDownForOneAttempt_IsDelivered(t *testing.T) {
	company := newMailCompany(t)
	company.inbox.IsDown.Store(true)
	company.mailQuote(company.Client, "buyer@test.example")
	company.Server.StartBackground()
	company.Server.WaitForJob("document_mail", "errors IS NOT NULL")

	company.inbox.IsDown.Store(false)

	assert.Contains(t, company.inbox.ReceiveMessage().Body, "QT-2027-0001.pdf")
	assert.Empty(t, apptest.Decode[tasksapi.TaskPage](company.Get("/tasks")).Data)
}

func TestDocumentMail_ServerDownAtTheLastAttempt_GivesTheSenderATask(t *testing.T) {
	company := newMailCompany(t)
	company.inbox.IsDown.Store(true)
	sender := company.CreateUser("Sales")
	quoteID := company.mailQuote(sender, "buyer@test.example")
	company.Server.SkipToLastAttempt()

	task := company.waitForFailureTask(sender)

	assert.Equal(t, "Email to buyer@test.example was not sent", task.Title)
	assert.Equal(t, quoteID, *task.RefID)
	assert.Contains(t, task.Notes, "SMTP server 127.0.0.1")
}

func TestDocumentMail_UnknownRecipient_IsReportedAfterOneAttempt(t *testing.T) {
	company := newMailCompany(t)
	company.mailQuote(company.Client, mailtest.UnknownRecipient)

	assert.Contains(t, company.waitForFailureTask(company.Client).Notes, "No such mailbox")
}

func TestInvitation_ServerDownAtTheLastAttempt_GivesTheAdminATask(t *testing.T) {
	company := newMailCompany(t)
	company.inbox.IsDown.Store(true)
	user := apptest.Decode[identityapi.User](company.Post("/users", company.BuildUser("Operator")))
	company.Post(fmt.Sprintf("/users/%s/invite", user.ID), nil).RequireSuccess()
	company.Server.SkipToLastAttempt()

	task := company.waitForFailureTask(company.Client)

	assert.Equal(t, user.ID, *task.RefID)
	assert.NotContains(t, task.Notes, "code=")
}

func TestSignInLink_UnknownRecipient_GivesTheAdminsATask(t *testing.T) {
	company := newMailCompany(t)
	company.Post("/users", company.BuildUser("Operator").With(apptest.JSON{"email": mailtest.UnknownRecipient})).RequireSuccess()

	company.Server.NewAnonymousClient().Post("/auth/magic", apptest.JSON{"email": mailtest.UnknownRecipient}).RequireSuccess()

	assert.Contains(t, company.waitForFailureTask(company.Client).Notes, "Sign in to Taktline")
}
