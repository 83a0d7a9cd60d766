package access

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
)

// ListSiteDates returns the calendar day at instant of each of siteIDs, which must be the actor's sites.
// A query takes both arrays to compare a row's date with today at the row's site.
func (a *Actor) ListSiteDates(siteIDs []uuid.UUID, instant time.Time) []calendar.Date {
	dates := make([]calendar.Date, len(siteIDs))
	for _, site := range a.Sites {
		if index := slices.Index(siteIDs, site.ID); index >= 0 {
			dates[index] = site.GetDate(instant)
		}
	}
	return dates
}
