// Package httpserver applies authentication, permissions, limits, validation and idempotency
// to every operation of the OpenAPI document.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

// Authenticator returns the actor of a bearer token, or a 401.
type Authenticator func(ctx context.Context, token string) (*access.Actor, error)

// Router is the ServeMux that generated handlers register with.
type Router struct {
	Authenticate Authenticator
	db           *database.DB
	secret       []byte
	mux          *http.ServeMux
	operations   map[string]*operation
	unhandled    map[string]bool
	undeclared   []string
}

// NewRouter fails if an operation of document is neither public nor declares x-permission.
// secret keys the stored hashes of idempotent requests.
func NewRouter(document *openapi3.T, db *database.DB, authenticate Authenticator, secret []byte) (*Router, error) {
	router := &Router{
		Authenticate: authenticate,
		db:           db,
		secret:       secret,
		mux:          http.NewServeMux(),
		operations:   map[string]*operation{},
		unhandled:    map[string]bool{},
	}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			pattern := method + " " + path
			parsed, err := parseOperation(pathItem, definition)
			if err != nil {
				return nil, fmt.Errorf("operation %s: %w", pattern, err)
			}
			router.operations[pattern] = parsed
			router.unhandled[pattern] = true
		}
	}
	router.mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, apperror.New(http.StatusNotFound, "unknown_route", "no route matches %s %s", r.Method, r.URL.Path))
	})
	return router, nil
}

// HandleFunc registers the handler of an operation, behind that operation's checks.
func (router *Router) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	declared, ok := router.operations[pattern]
	if !ok {
		router.undeclared = append(router.undeclared, pattern)
		return
	}
	delete(router.unhandled, pattern)
	router.mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		if err := router.serveOperation(w, r, declared, handler); err != nil {
			WriteError(w, r, err)
		}
	})
}

// CheckRoutes fails unless the handlers and the document's operations match one to one.
func (router *Router) CheckRoutes() error {
	var problems []error
	if len(router.unhandled) > 0 {
		problems = append(problems, fmt.Errorf("operations without a handler: %v", slices.Sorted(maps.Keys(router.unhandled))))
	}
	if len(router.undeclared) > 0 {
		problems = append(problems, fmt.Errorf("handlers without an operation: %v", router.undeclared))
	}
	return errors.Join(problems...)
}

func (router *Router) ServeHTTP(w http.ResponseWriter, r *http.Request) { router.mux.ServeHTTP(w, r) }

func (router *Router) serveOperation(w http.ResponseWriter, r *http.Request, declared *operation, handler http.HandlerFunc) error {
	if !declared.isPublic {
		actor, err := router.authorizeRequest(r, declared)
		if err != nil {
			return err
		}
		r = r.WithContext(access.WithActor(r.Context(), actor))
	}
	if r.ContentLength > declared.bodyLimit {
		return &http.MaxBytesError{Limit: declared.bodyLimit}
	}
	r.Body = http.MaxBytesReader(w, r.Body, declared.bodyLimit)
	if err := validateParameters(r, declared.parameters); err != nil {
		return err
	}
	if declared.isMultipart {
		handler(w, r)
		return nil
	}

	body, err := readValidBody(r, declared.bodySchema)
	if err != nil {
		return err
	}
	if key := r.Header.Get(idempotencyHeader); key != "" && r.Method == http.MethodPost && declared.isIdempotent {
		return router.serveOnce(w, r, key, body, handler)
	}
	handler(w, withBody(r.Context(), r, body))
	return nil
}

func (router *Router) authorizeRequest(r *http.Request, declared *operation) (*access.Actor, error) {
	token, hasToken := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
	if !hasToken {
		return nil, apperror.Unauthenticated("unauthenticated", "the Authorization header has no bearer token")
	}
	actor, err := router.Authenticate(r.Context(), token)
	if err != nil {
		return nil, err
	}
	if len(declared.permissions) > 0 && !slices.ContainsFunc(declared.permissions, actor.Can) {
		return nil, apperror.Forbidden(declared.permissions[0])
	}
	return actor, nil
}
