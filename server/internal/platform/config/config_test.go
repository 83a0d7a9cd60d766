package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadVariables(variables map[string]string) (Config, error) {
	return Load(func(name string) string { return variables[name] })
}

func TestLoad_NamesEveryMissingOrInvalidVariable(t *testing.T) {
	_, err := loadVariables(map[string]string{
		"JWT_SECRET": "short", "SIGNUP_MODE": "always", "WEBHOOK_ALLOWED_NETWORKS": "intranet", "SMTP_URL": "smtp://mail.example",
	})

	for _, name := range []string{"DATABASE_URL", "JWT_SECRET", "SIGNUP_MODE", "WEBHOOK_ALLOWED_NETWORKS", "MAIL_FROM", "PUBLIC_URL"} {
		require.ErrorContains(t, err, name)
	}
}

func TestLoad_ByDefault_ClosesSignupBrowsersAndPrivateNetworks(t *testing.T) {
	actual, err := loadVariables(map[string]string{"DATABASE_URL": "postgres:///taktline", "JWT_SECRET": "a test secret of at least 32 bytes"})

	require.NoError(t, err)
	assert.False(t, actual.IsSignupOpen)
	assert.Empty(t, actual.BrowserOrigins)
	assert.Empty(t, actual.WebhookAllowedNetworks)
}
