package paging

import (
	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
)

// SitePage is a page of a list that is ordered by id, with the sites that the list covers.
type SitePage struct {
	Page[struct{}]
	SiteIDs []uuid.UUID
}

// LoadSitePage parses the site_id, limit and cursor parameters, and returns the rows of that page and the next cursor.
func LoadSitePage[Row any](
	actor *access.Actor, siteID *uuid.UUID, limit *int, cursor *string,
	loadRows func(SitePage) ([]Row, error), getID func(Row) uuid.UUID,
) ([]Row, *string, error) {
	siteIDs, err := actor.ResolveSiteFilter(siteID)
	if err != nil {
		return nil, nil, err
	}
	page, err := ParsePage[struct{}](limit, cursor)
	if err != nil {
		return nil, nil, err
	}
	rows, err := loadRows(SitePage{Page: page, SiteIDs: siteIDs})
	if err != nil {
		return nil, nil, err
	}
	return CutPage(page, rows, func(row Row) Key[struct{}] { return Key[struct{}]{ID: getID(row)} })
}
