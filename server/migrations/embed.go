// Package migrations embeds the SQL migrations of the Taktline database.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
