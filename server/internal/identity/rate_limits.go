package identity

import (
	"bytes"
	"context"
	"math"
	"net/http"
	"strings"
	"time"

	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

const rateLimitWindow = 15 * time.Minute

// rateLimit bounds the attempts per email and per client address in one window. The address limit is
// high, because a whole factory shares one address. Counters are rows, so all server processes share them.
type rateLimit struct {
	name          string
	maxPerEmail   int32
	maxPerAddress int32
}

var (
	passwordFailureLimit = rateLimit{name: "password_failure", maxPerEmail: 10, maxPerAddress: 300}
	linkRequestLimit     = rateLimit{name: "link_request", maxPerEmail: 5, maxPerAddress: 300}
)

// checkPasswordAttempt returns the result of isCorrect, or a 429. Only failures are counted.
// The limit is checked again after the slow comparison, so concurrent guesses cannot exceed it.
func checkPasswordAttempt(ctx context.Context, pool *database.DB, email string, isCorrect func() bool) (bool, error) {
	if err := passwordFailureLimit.checkRemaining(ctx, pool.Read(ctx), email); err != nil {
		return false, err
	}
	if !isCorrect() {
		return false, passwordFailureLimit.countAttempt(ctx, pool.Read(ctx), email)
	}
	return true, passwordFailureLimit.checkRemaining(ctx, pool.Read(ctx), email)
}

// countAttempt counts an attempt, and returns a 429 if it exceeds a limit.
func (l rateLimit) countAttempt(ctx context.Context, tx *database.Tx, email string) error {
	counters, err := db.New(tx).CountAttempt(ctx, db.CountAttemptParams{
		KeyHashes: l.buildKeys(ctx, email), Now: tx.Now, ExpiresAt: tx.Now.Add(rateLimitWindow),
	})
	if err != nil {
		return err
	}
	return l.checkCounters(counters, email, 0, tx.Now)
}

// checkRemaining returns a 429 if one more attempt would exceed a limit.
func (l rateLimit) checkRemaining(ctx context.Context, tx *database.Tx, email string) error {
	counters, err := db.New(tx).ListRateLimitCounters(ctx, db.ListRateLimitCountersParams{KeyHashes: l.buildKeys(ctx, email), Now: tx.Now})
	if err != nil {
		return err
	}
	return l.checkCounters(counters, email, 1, tx.Now)
}

func (l rateLimit) resetEmail(ctx context.Context, tx *database.Tx, email string) error {
	return db.New(tx).DeleteRateLimitCounter(ctx, db.DeleteRateLimitCounterParams{KeyHash: l.buildEmailKey(email)})
}

func (l rateLimit) checkCounters(counters []db.RateLimitCounter, email string, uncountedAttempts int32, now time.Time) error {
	for _, counter := range counters {
		maxCount := l.maxPerAddress
		if bytes.Equal(counter.KeyHash, l.buildEmailKey(email)) {
			maxCount = l.maxPerEmail
		}
		if counter.AttemptCount+uncountedAttempts > maxCount {
			return apperror.New(http.StatusTooManyRequests, "rate_limited", "%s is limited to %d in %s", l.name, maxCount, rateLimitWindow).
				WithValue("retry_after_seconds", int(math.Ceil(counter.ExpiresAt.Sub(now).Seconds())))
		}
	}
	return nil
}

func (l rateLimit) buildKeys(ctx context.Context, email string) [][]byte {
	return [][]byte{l.buildEmailKey(email), hashToken(l.name + " address " + getClientAddress(ctx))}
}

func (l rateLimit) buildEmailKey(email string) []byte {
	// Upper case first, so that every spelling that the database treats as this email gives one key.
	return hashToken(l.name + " email " + strings.ToLower(strings.ToUpper(email)))
}
