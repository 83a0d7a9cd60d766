package app_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
)

func TestIdempotencyKey_ConcurrentRepeats_ReturnOneResponse(t *testing.T) {
	client := apptest.NewCompany(t).WithHeader("Idempotency-Key", uuid.NewString())
	responses := make([]*apptest.Response, 3)

	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = client.Post("/items", apptest.BuildItem("BOLT")) })
	}
	group.Wait()

	for _, response := range responses {
		assert.Equal(t, http.StatusCreated, response.Status)
		assert.Equal(t, responses[0].Body, response.Body)
	}
}

func TestIdempotencyKey_AnotherBody_IsRefused(t *testing.T) {
	client := apptest.NewCompany(t).WithHeader("Idempotency-Key", uuid.NewString())
	client.Post("/items", apptest.BuildItem("BOLT")).RequireSuccess()

	client.Post("/items", apptest.BuildItem("NUT")).RequireProblem(http.StatusConflict, "idempotency_key_reused")
}

func TestIdempotencyKey_AfterARefusal_CanBeUsedAgain(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("BOLT")
	client := company.WithHeader("Idempotency-Key", uuid.NewString())
	client.Post("/items", apptest.BuildItem("BOLT")).RequireProblem(http.StatusConflict, "duplicate")

	assert.Equal(t, http.StatusCreated, client.Post("/items", apptest.BuildItem("NUT")).Status)
}

func TestIdempotencyKey_AnotherUser_IsRefused(t *testing.T) {
	company, key := apptest.NewCompany(t), uuid.NewString()
	company.WithHeader("Idempotency-Key", key).Post("/items", apptest.BuildItem("BOLT")).RequireSuccess()

	response := company.CreateUser("Planner").WithHeader("Idempotency-Key", key).Post("/items", apptest.BuildItem("BOLT"))

	response.RequireProblem(http.StatusConflict, "idempotency_key_reused")
}

// A body can hold a password, which an unkeyed hash would expose to guessing from a database dump.
func TestIdempotencyKey_StoredHash_DependsOnTheServersSecret(t *testing.T) {
	company, key := apptest.NewCompany(t), uuid.NewString()
	body := company.BuildUser("Operator")
	company.WithHeader("Idempotency-Key", key).Post("/users", body).RequireSuccess()
	other := apptest.NewServer(t, func(options *apptest.Options) {
		options.Config.DatabaseURL, options.Config.JWTSecret = company.Server.Config.DatabaseURL, []byte("another secret of at least 32 bytes")
	})

	response := other.NewClient(company.UserID).WithHeader("Idempotency-Key", key).Post("/users", body)

	response.RequireProblem(http.StatusConflict, "idempotency_key_reused")
}
