package scanning

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/scanning/internal/db"
	"taktline/server/internal/scanning/scanningapi"
)

const maxLabelCount = 2000

// label is the content of one printed label.
type label struct {
	code    labelCode
	heading string
	detail  string
}

func listLabels(ctx context.Context, tx *database.Tx, request scanningapi.RenderLabelsParams) ([]label, error) {
	scanType := scanningapi.ScanType(optional.GetOr(request.Type, scanningapi.LabelTypeItem))
	if err := tx.Actor.RequireRead(recordTypes[scanType]); err != nil {
		return nil, err
	}
	matches, err := findLabelledRecords(ctx, tx, scanType, request)
	if err != nil {
		return nil, err
	}
	copyCount := optional.GetOr(request.Copies, 1)
	if len(matches) == 0 {
		return nil, apperror.Conflict("no_labels", "no %s is in use", scanType)
	}
	if len(matches)*copyCount > maxLabelCount {
		return nil, apperror.Conflict("too_many_labels", "a PDF holds at most %d labels", maxLabelCount).WithValue("limit", maxLabelCount)
	}
	var labels []label
	for _, match := range matches {
		labels = append(labels, slices.Repeat([]label{convertLabel(match)}, copyCount)...)
	}
	slices.SortStableFunc(labels, func(first, second label) int { return cmp.Compare(first.heading, second.heading) })
	return labels, nil
}

func findLabelledRecords(ctx context.Context, tx *database.Tx, scanType scanningapi.ScanType, request scanningapi.RenderLabelsParams) ([]scanningapi.ScanMatch, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(request.SiteID)
	if err != nil {
		return nil, err
	}
	if request.ID == nil {
		return listActiveRecords(ctx, tx, scanType, siteIDs)
	}
	matches, err := resolver{tx, siteIDs}.findByID(ctx, scanType, *request.ID)
	if request.Lot != nil {
		matches = keepLot(matches, *request.Lot)
	}
	if err == nil && len(matches) == 0 {
		return nil, apperror.NotFound(recordTypes[scanType], *request.ID)
	}
	return matches, err
}

// listActiveRecords stops after more than maxLabelCount records. It pages, because a lot has one row per location.
func listActiveRecords(ctx context.Context, tx *database.Tx, scanType scanningapi.ScanType, siteIDs []uuid.UUID) ([]scanningapi.ScanMatch, error) {
	page := db.ListActiveCodesParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, Type: string(scanType), RowLimit: maxLabelCount + 1}
	var matches []scanningapi.ScanMatch
	for {
		rows, err := db.New(tx).ListActiveCodes(ctx, page)
		if err != nil {
			return nil, fmt.Errorf("list %s codes: %w", scanType, err)
		}
		matches = append(matches, convertMatches(rows)...)
		if len(rows) < int(page.RowLimit) || len(matches) > maxLabelCount {
			return matches, nil
		}
		page.AfterID, page.AfterLot = rows[len(rows)-1].ID, rows[len(rows)-1].Lot
	}
}

func convertLabel(match scanningapi.ScanMatch) label {
	code := labelCode{match.Type, match.ID, optional.Get(match.Lot)}
	switch match.Type {
	case scanningapi.ScanTypeLot:
		return label{code, *match.Lot, match.Code + "\n" + match.Name}
	case scanningapi.ScanTypeAsset:
		return label{code, match.Name, match.Code}
	default:
		return label{code, match.Code, match.Name}
	}
}
