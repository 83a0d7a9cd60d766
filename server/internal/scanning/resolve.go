package scanning

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/scanning/internal/db"
	"taktline/server/internal/scanning/scanningapi"
)

// resolver finds matches among the records that one actor may read at some sites.
type resolver struct {
	tx      *database.Tx
	siteIDs []uuid.UUID
}

func resolveScan(ctx context.Context, tx *database.Tx, scan scanningapi.ResolveScanParams) ([]scanningapi.ScanMatch, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(scan.SiteID)
	if err != nil {
		return nil, err
	}
	text := optional.TrimText(scan.Code)
	if text == "" && scan.Gtin == nil {
		return nil, apperror.Invalid("code", "required", "code or gtin is required")
	}
	r := resolver{tx, siteIDs}
	if code, isLabel := parseLabelCode(text); isLabel {
		return r.findByLabel(ctx, code)
	}
	matches, err := r.findByText(ctx, text, listGtinForms(optional.Get(scan.Gtin)))
	number, seq, hasSeq := strings.Cut(text, "/")
	if err != nil || len(matches) > 0 || !hasSeq {
		return matches, err
	}
	if matches, err = r.findByText(ctx, number, nil); err != nil {
		return nil, err
	}
	return r.findOperation(ctx, matches, seq)
}

// listGtinForms returns gtin with each standard length that only adds or removes leading zeros.
func listGtinForms(gtin string) []string {
	digits := strings.TrimLeft(gtin, "0")
	var forms []string
	for _, length := range []int{8, 12, 13, 14} {
		if digits != "" && len(digits) <= length {
			forms = append(forms, strings.Repeat("0", length-len(digits))+digits)
		}
	}
	return forms
}

func (r resolver) findByText(ctx context.Context, text string, barcodes []string) ([]scanningapi.ScanMatch, error) {
	var types []string
	for scanType := range recordTypes {
		if canScan(r.tx.Actor, scanType) && (text != "" || scanType == scanningapi.ScanTypeItem) {
			types = append(types, string(scanType))
		}
	}
	rows, err := db.New(r.tx).FindCodesByText(ctx, db.FindCodesByTextParams{
		CompanyID: r.tx.Actor.CompanyID, SiteIds: r.siteIDs, Types: types, Code: text, Barcodes: barcodes,
	})
	if err != nil {
		return nil, fmt.Errorf("find code %q: %w", text, err)
	}
	return convertMatches(rows), nil
}

func (r resolver) findByLabel(ctx context.Context, code labelCode) ([]scanningapi.ScanMatch, error) {
	switch code.scanType {
	case scanningapi.ScanTypeOperation:
		workOrders, err := r.findByID(ctx, scanningapi.ScanTypeWorkOrder, code.id)
		if err != nil {
			return nil, err
		}
		return r.findOperation(ctx, workOrders, code.qualifier)
	case scanningapi.ScanTypeLot:
		lots, err := r.findByID(ctx, code.scanType, code.id)
		return keepLot(lots, code.qualifier), err
	default:
		return r.findByID(ctx, code.scanType, code.id)
	}
}

func (r resolver) findByID(ctx context.Context, scanType scanningapi.ScanType, id uuid.UUID) ([]scanningapi.ScanMatch, error) {
	if !canScan(r.tx.Actor, scanType) {
		return []scanningapi.ScanMatch{}, nil
	}
	rows, err := db.New(r.tx).FindCodesByID(ctx, db.FindCodesByIDParams{
		CompanyID: r.tx.Actor.CompanyID, SiteIds: r.siteIDs, Type: string(scanType), ID: id,
	})
	if err != nil {
		return nil, fmt.Errorf("find %s %s: %w", scanType, id, err)
	}
	return convertMatches(rows), nil
}

func keepLot(lots []scanningapi.ScanMatch, lot string) []scanningapi.ScanMatch {
	return slices.DeleteFunc(lots, func(match scanningapi.ScanMatch) bool { return optional.Get(match.Lot) != lot })
}

// findOperation returns operation seq of the work order among candidates, if both exist.
func (r resolver) findOperation(ctx context.Context, candidates []scanningapi.ScanMatch, seq string) ([]scanningapi.ScanMatch, error) {
	matches := []scanningapi.ScanMatch{}
	index := slices.IndexFunc(candidates, func(match scanningapi.ScanMatch) bool { return match.Type == scanningapi.ScanTypeWorkOrder })
	if index < 0 {
		return matches, nil
	}
	match := candidates[index]
	operations, err := db.New(r.tx).ListOperations(ctx, db.ListOperationsParams{WoID: match.ID, CompanyID: r.tx.Actor.CompanyID})
	for _, operation := range operations {
		if strconv.Itoa(int(operation.Seq)) == seq {
			match.Type, match.Seq = scanningapi.ScanTypeOperation, &operation.Seq
			matches = append(matches, match)
		}
	}
	return matches, err
}
