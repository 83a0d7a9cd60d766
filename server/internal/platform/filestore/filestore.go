// Package filestore keeps uploaded files in a directory.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"

	"github.com/google/uuid"
)

// Directory stores each file under a path that it generates, so no client chooses where a file goes.
type Directory string

// Save streams content into a new file of the company, and returns its path and size once it is on disk.
// If it fails, no file remains.
func (d Directory) Save(companyID uuid.UUID, content io.Reader) (filePath string, size int64, err error) {
	name := uuid.NewString()
	// The first two characters spread a company's files over 256 directories.
	filePath = path.Join(companyID.String(), name[:2], name)
	if err := os.MkdirAll(filepath.Dir(d.resolvePath(filePath)), 0o700); err != nil {
		return "", 0, fmt.Errorf("create a directory in STORAGE_DIRECTORY: %w", err)
	}
	file, err := os.OpenFile(d.resolvePath(filePath), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return "", 0, fmt.Errorf("create a file in STORAGE_DIRECTORY: %w", err)
	}
	size, err = io.Copy(file, content)
	if err == nil {
		err = file.Sync()
	}
	if err = errors.Join(err, file.Close()); err != nil {
		return "", 0, errors.Join(err, d.Remove(filePath))
	}
	return filePath, size, nil
}

// Open opens a file that Save returned.
func (d Directory) Open(filePath string) (*os.File, error) {
	return os.OpenInRoot(string(d), filepath.FromSlash(filePath))
}

// Remove deletes a file that Save returned.
func (d Directory) Remove(filePath string) error { return os.Remove(d.resolvePath(filePath)) }

func (d Directory) resolvePath(filePath string) string {
	return filepath.Join(string(d), filepath.FromSlash(filePath))
}
