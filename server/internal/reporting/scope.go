package reporting

import (
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
)

// siteScope is the sites that a figure covers.
type siteScope struct {
	sites   []access.Site
	siteIDs []uuid.UUID
	// today is the latest of the sites' dates, so that no site's current day is cut off.
	today calendar.Date
}

func resolveScope(tx *database.Tx, siteID *uuid.UUID) (siteScope, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return siteScope{}, err
	}
	resolved := siteScope{siteIDs: siteIDs, today: calendar.DateOf(tx.Now)}
	for index, id := range siteIDs {
		site, err := tx.Actor.GetSite(id)
		if err != nil {
			return siteScope{}, err
		}
		resolved.sites = append(resolved.sites, site)
		if date := site.GetDate(tx.Now); index == 0 || date.After(resolved.today) {
			resolved.today = date
		}
	}
	return resolved, nil
}

// listDayEnds returns, for each site, the first instant after date.
func (s siteScope) listDayEnds(date calendar.Date) []time.Time {
	ends := make([]time.Time, len(s.sites))
	for index, site := range s.sites {
		ends[index] = date.AddDays(1).StartIn(site.Timezone)
	}
	return ends
}
