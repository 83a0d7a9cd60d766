// Package config reads the server's settings from environment variables.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"golang.org/x/crypto/bcrypt"
)

const minSecretLength = 32

// Config holds the settings that docs/operations.md describes.
type Config struct {
	DatabaseURL      string
	JWTSecret        []byte
	ListenAddress    string
	StorageDirectory string
	// IsSignupOpen allows any number of companies instead of one.
	IsSignupOpen           bool
	SMTPURL                string
	MailFrom               string
	PublicURL              string
	WebhookAllowedNetworks []netip.Prefix
	// BrowserOrigins are the origins of web pages that may call the API; "*" allows any.
	BrowserOrigins []string
	// PasswordHashCost is the bcrypt cost.
	PasswordHashCost int
}

// Load reads the variables through getenv, and names every missing or invalid one in its error.
func Load(getenv func(name string) string) (Config, error) {
	signupMode := cmp.Or(getenv("SIGNUP_MODE"), "first")
	loaded := Config{
		DatabaseURL:      getenv("DATABASE_URL"),
		JWTSecret:        []byte(getenv("JWT_SECRET")),
		ListenAddress:    cmp.Or(getenv("LISTEN_ADDRESS"), ":8080"),
		StorageDirectory: cmp.Or(getenv("STORAGE_DIRECTORY"), "storage"),
		IsSignupOpen:     signupMode == "open",
		SMTPURL:          getenv("SMTP_URL"),
		MailFrom:         getenv("MAIL_FROM"),
		PublicURL:        strings.TrimSuffix(getenv("PUBLIC_URL"), "/"),
		BrowserOrigins:   splitList(getenv("BROWSER_ORIGINS")),
		PasswordHashCost: bcrypt.DefaultCost,
	}

	var problems []error
	if loaded.DatabaseURL == "" {
		problems = append(problems, errors.New("DATABASE_URL is required"))
	}
	if len(loaded.JWTSecret) < minSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d bytes", minSecretLength))
	}
	if signupMode != "first" && signupMode != "open" {
		problems = append(problems, fmt.Errorf("SIGNUP_MODE is %q; expected first or open", signupMode))
	}
	for _, network := range splitList(getenv("WEBHOOK_ALLOWED_NETWORKS")) {
		prefix, err := netip.ParsePrefix(network)
		if err != nil {
			problems = append(problems, fmt.Errorf("WEBHOOK_ALLOWED_NETWORKS has %q; expected a CIDR range", network))
		}
		loaded.WebhookAllowedNetworks = append(loaded.WebhookAllowedNetworks, prefix)
	}
	if loaded.SMTPURL != "" {
		problems = append(problems, checkMailSettings(loaded)...)
	}
	return loaded, errors.Join(problems...)
}

func checkMailSettings(loaded Config) []error {
	var problems []error
	if _, err := mail.ParseAddress(loaded.MailFrom); err != nil {
		problems = append(problems, errors.New("MAIL_FROM must be an email address when SMTP_URL is set"))
	}
	if address, err := url.Parse(loaded.PublicURL); err != nil || address.Host == "" {
		problems = append(problems, errors.New("PUBLIC_URL must be an absolute URL when SMTP_URL is set"))
	}
	return problems
}

func splitList(text string) []string {
	return strings.Fields(strings.ReplaceAll(text, ",", " "))
}
