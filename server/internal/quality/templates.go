package quality

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

func listTemplates(ctx context.Context, tx *database.Tx, filter qualityapi.ListInspectionTemplatesParams) (qualityapi.InspectionTemplatePage, error) {
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return qualityapi.InspectionTemplatePage{}, err
	}
	rows, err := db.New(tx).ListTemplates(ctx, db.ListTemplatesParams{
		CompanyID: tx.Actor.CompanyID, Pattern: paging.BuildSearchPattern(filter.Q),
		AfterName: page.AfterValue, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return qualityapi.InspectionTemplatePage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListTemplatesRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.ItemID}
	})
	if err != nil {
		return qualityapi.InspectionTemplatePage{}, err
	}
	templates := make([]qualityapi.InspectionTemplate, len(rows))
	for index, row := range rows {
		if templates[index], err = convertTemplate(tx.Actor, row); err != nil {
			return qualityapi.InspectionTemplatePage{}, err
		}
	}
	return qualityapi.InspectionTemplatePage{Data: templates, NextCursor: nextCursor}, nil
}

func getTemplate(ctx context.Context, tx *database.Tx, itemID uuid.UUID) (qualityapi.InspectionTemplate, error) {
	row, err := db.New(tx).GetTemplate(ctx, db.GetTemplateParams{ItemID: itemID, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return qualityapi.InspectionTemplate{}, database.MapNoRows(err, commonapi.RecordTypeItem, itemID)
	}
	return convertTemplate(tx.Actor, db.ListTemplatesRow(row))
}

// updateTemplate replaces the checks that new inspections of an item copy.
func updateTemplate(ctx context.Context, tx *database.Tx, itemID uuid.UUID, input qualityapi.InspectionTemplateInput) (qualityapi.InspectionTemplate, error) {
	stored, err := getTemplate(ctx, tx, itemID)
	if err != nil {
		return qualityapi.InspectionTemplate{}, err
	}
	if err := apperror.CheckVersion(&input.Version, stored.Version); err != nil {
		return qualityapi.InspectionTemplate{}, err
	}
	encoded, err := encodeChecks(input.Checks)
	if err != nil {
		return qualityapi.InspectionTemplate{}, err
	}
	rowCount, err := db.New(tx).UpsertTemplate(ctx, db.UpsertTemplateParams{
		CompanyID: tx.Actor.CompanyID, ItemID: itemID, Checks: encoded, ReadVersion: input.Version,
	})
	if err != nil {
		return qualityapi.InspectionTemplate{}, err
	}
	if rowCount == 0 {
		return qualityapi.InspectionTemplate{}, apperror.Conflict("version_conflict", "version %d was replaced concurrently", input.Version)
	}
	tx.Publish(commonapi.RecordTypeItem, event.Updated, itemID, uuid.Nil)
	return getTemplate(ctx, tx, itemID)
}

func encodeChecks(inputs []qualityapi.InspectionCheck) ([]byte, error) {
	checks := make([]qualityapi.InspectionCheck, 0, len(inputs))
	for index, input := range inputs {
		field := fmt.Sprintf("checks.%d", index)
		if slices.ContainsFunc(checks, func(earlier qualityapi.InspectionCheck) bool { return isSameName(earlier.Name, input.Name) }) {
			return nil, apperror.Invalid(field+".name", "duplicate", "another check is named %q", input.Name)
		}
		if input.Kind == qualityapi.CheckKindPassFail && (input.Min != nil || input.Max != nil) {
			return nil, apperror.Invalid(field+".kind", "invalid", "only a measurement has min and max")
		}
		if err := checkLimits(field, input.Min, input.Max); err != nil {
			return nil, err
		}
		input.Name, input.Unit = strings.TrimSpace(input.Name), optional.OmitZero(optional.TrimText(input.Unit))
		checks = append(checks, input)
	}
	return json.Marshal(checks)
}

func convertTemplate(actor *access.Actor, row db.ListTemplatesRow) (qualityapi.InspectionTemplate, error) {
	template := qualityapi.InspectionTemplate{
		ItemID: row.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit, Version: row.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(qualityapi.InspectionTemplateActionEdit, actor.Can(commonapi.PermissionQualityWrite))),
	}
	err := json.Unmarshal(row.Checks, &template.Checks)
	return template, err
}
