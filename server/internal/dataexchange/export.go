package dataexchange

import (
	"context"
	"embed"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
)

// Each file is the query of one import type, with a column for each of its fields.
//
//go:embed exports/*.sql
var exportQueries embed.FS

func exportFile(ctx context.Context, tx *database.Tx, importType dataexchangeapi.ImportType, siteID uuid.UUID) ([]byte, error) {
	definition := formats[importType]
	if err := tx.Actor.Require(definition.readPermission); err != nil {
		return nil, err
	}
	site, err := resolveSite(tx.Actor, definition, siteID)
	if err != nil {
		return nil, err
	}
	sql, err := exportQueries.ReadFile("exports/" + string(importType) + ".sql")
	if err != nil {
		return nil, err
	}
	arguments := pgx.NamedArgs{"company_id": tx.Actor.CompanyID, "site_id": site.ID}
	return csvexport.EncodeQuery(ctx, tx, listHeader(tx.Actor, definition), string(sql), arguments)
}

// listHeader leaves out the columns that the actor may not see.
func listHeader(actor *access.Actor, definition format) []string {
	var header []string
	for _, column := range definition.fields {
		if column.isVisibleTo(actor) {
			header = append(header, column.name)
		}
	}
	return header
}
