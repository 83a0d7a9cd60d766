package database

import "cmp"

// RunBatch runs a generated :batchexec query and returns its first error.
func RunBatch(batch interface{ Exec(func(int, error)) }) error {
	var firstErr error
	batch.Exec(func(_ int, err error) { firstErr = cmp.Or(firstErr, err) })
	return firstErr
}
