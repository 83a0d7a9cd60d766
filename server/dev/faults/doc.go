// Package faults tests the production binary under crashes, lost connections, concurrency and a restore.
package faults
