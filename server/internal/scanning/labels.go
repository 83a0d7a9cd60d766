package scanning

import (
	"cmp"
	"context"
	"fmt"
	"slices"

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
	slices.SortStableFunc(labels, func(a, b label) int { return cmp.Compare(a.heading, b.heading) })
	return labels, nil
}

func findLabelledRecords(ctx context.Context, tx *database.Tx, scanType scanningapi.ScanType, request scanningapi.RenderLabelsParams) ([]scanningapi.ScanMatch, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(request.SiteID)
	if err != nil {
		return nil, err
	}
	if request.ID == nil {
		rows, err := db.New(tx).ListActiveCodes(ctx, db.ListActiveCodesParams{
			CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, Type: string(scanType), RowLimit: int32((maxLabelCount + 1) * max(len(siteIDs), 1)),
		})
		if err != nil {
			return nil, fmt.Errorf("list %s codes: %w", scanType, err)
		}
		return convertMatches(rows), nil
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
