package csvexport

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"

	"taktline/server/internal/platform/database"
)

// EncodeQuery returns the columns of sql that header names, as a File's bytes. Numbers are as PostgreSQL formats them.
// It encodes each row as it arrives, which generated query code cannot do.
func EncodeQuery(ctx context.Context, tx *database.Tx, header []string, sql string, arguments pgx.NamedArgs) ([]byte, error) {
	rows, err := tx.Query(ctx, sql, pgx.QueryResultFormats{pgx.TextFormatCode}, arguments)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	columns := rows.FieldDescriptions()
	columnIndexes := make([]int, len(header))
	for index, name := range header {
		columnIndexes[index] = slices.IndexFunc(columns, func(column pgconn.FieldDescription) bool { return column.Name == name })
		if columnIndexes[index] < 0 {
			rows.Close()
			return nil, errors.Join(fmt.Errorf("the query returned no column %q", name), rows.Err())
		}
	}
	file, cells := NewFile(header), make([]Cell, len(header))
	for rows.Next() {
		for index, columnIndex := range columnIndexes {
			cells[index] = convertValue(string(rows.RawValues()[columnIndex]), columns[columnIndex].DataTypeOID)
		}
		file.AddRow(cells...)
	}
	return file.GetBytes(), rows.Err()
}

func convertValue(value string, typeOID uint32) Cell {
	if typeOID == pgtype.NumericOID || typeOID == pgtype.Int4OID {
		return Cell{value}
	}
	return Text(value)
}
