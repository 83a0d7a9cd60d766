// Package server holds the generation of every module's query code.
package server

//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
