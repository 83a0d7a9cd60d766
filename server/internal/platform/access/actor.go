// Package access describes who makes a request and what they may reach.
package access

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/money"
)

// Actor is the caller of a request. It is read from the database on each request.
type Actor struct {
	// UserID is uuid.Nil for background work.
	UserID      uuid.UUID
	CompanyID   uuid.UUID
	Currency    money.Currency
	Permissions []commonapi.Permission
	Sites       []Site
}

// Site is a site that an actor is assigned to.
type Site struct {
	ID                uuid.UUID
	Name              string
	Timezone          *time.Location
	DefaultLocationID uuid.UUID
}

// GetDate returns the site's calendar day at instant.
func (s Site) GetDate(instant time.Time) calendar.Date {
	return calendar.DateOf(instant.In(s.Timezone))
}

// Can reports whether the actor has permission.
func (a *Actor) Can(permission commonapi.Permission) bool {
	return slices.Contains(a.Permissions, permission)
}

// Require returns a 403 unless the actor has permission.
func (a *Actor) Require(permission commonapi.Permission) error {
	if !a.Can(permission) {
		return apperror.Forbidden(permission)
	}
	return nil
}

// RevealCost returns cost for a response, or nil if the actor lacks cost.read.
func (a *Actor) RevealCost(cost decimal.Decimal) *decimal.Decimal {
	if !a.Can(commonapi.PermissionCostRead) {
		return nil
	}
	return &cost
}

// GetSite returns one of the actor's sites, or a 404.
func (a *Actor) GetSite(siteID uuid.UUID) (Site, error) {
	for _, site := range a.Sites {
		if site.ID == siteID {
			return site, nil
		}
	}
	return Site{}, apperror.NotFound(commonapi.RecordTypeSite, siteID).WithField("site_id")
}

// GetSiteIDs returns the ids of all of the actor's sites.
func (a *Actor) GetSiteIDs() []uuid.UUID {
	siteIDs := make([]uuid.UUID, len(a.Sites))
	for index, site := range a.Sites {
		siteIDs[index] = site.ID
	}
	return siteIDs
}

// ResolveSiteFilter returns the site ids that an optional site_id parameter selects.
func (a *Actor) ResolveSiteFilter(siteID *uuid.UUID) ([]uuid.UUID, error) {
	if siteID == nil {
		return a.GetSiteIDs(), nil
	}
	if _, err := a.GetSite(*siteID); err != nil {
		return nil, err
	}
	return []uuid.UUID{*siteID}, nil
}

type actorKey struct{}

// WithActor returns a context whose transactions run as actor.
func WithActor(ctx context.Context, actor *Actor) context.Context {
	return context.WithValue(ctx, actorKey{}, actor)
}

// GetActor returns the context's actor. Without one it returns an actor that may reach nothing.
func GetActor(ctx context.Context) *Actor {
	if actor, ok := ctx.Value(actorKey{}).(*Actor); ok {
		return actor
	}
	return &Actor{}
}
