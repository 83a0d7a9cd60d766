package database

import (
	"errors"
	"net/http"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
)

// MapNoRows turns pgx.ErrNoRows into the record's 404 and returns any other error unchanged.
func MapNoRows(err error, recordType commonapi.RecordType, id any) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.NotFound(recordType, id)
	}
	return err
}

// RequireRow is MapNoRows for a list query that selects one record by its id.
func RequireRow[Row any](rows []Row, err error, recordType commonapi.RecordType, id any) error {
	if err == nil && len(rows) == 0 {
		return apperror.NotFound(recordType, id)
	}
	return err
}

// MapInUse turns the foreign key violation of a DELETE into a 409 and returns any other error unchanged.
func MapInUse(err error, recordType commonapi.RecordType, id any) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == pgerrcode.ForeignKeyViolation {
		return apperror.Conflict("in_use", "%s %v is referenced by %s", recordType, id, postgresError.TableName)
	}
	return err
}

// MapViolation turns a unique or foreign key violation into a refusal that names the field.
// The field comes from the constraint's name: <table>_<field>_key or <table>_<field>_company_id_fkey.
func MapViolation(err error) error {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return err
	}
	name := strings.TrimPrefix(postgresError.ConstraintName, postgresError.TableName+"_")
	switch postgresError.Code {
	case pgerrcode.UniqueViolation:
		field := strings.TrimSuffix(name, "_key")
		return apperror.Conflict("duplicate", "another record has the same %s", field).WithField(field)
	case pgerrcode.ForeignKeyViolation:
		field := strings.TrimSuffix(name, "_company_id_fkey")
		return apperror.New(http.StatusNotFound, "not_found", "%s references no record", field).WithField(field)
	}
	return err
}
