package demo

import (
	"os"
	"path/filepath"

	"taktline/server/internal/dataexchange"
)

// LoadDirectory creates a company for the first login, and imports the directory's file of each import type.
func (f *Factory) LoadDirectory(directory string) error {
	contents := make([][]byte, len(dataexchange.ImportOrder))
	for index, importType := range dataexchange.ImportOrder {
		var err error
		if contents[index], err = os.ReadFile(filepath.Join(directory, string(importType)+".csv")); err != nil {
			return err
		}
	}
	siteID := f.onboardCompany(filepath.Base(directory), "USD", "Main plant", "UTC")
	for index, importType := range dataexchange.ImportOrder {
		f.upload(admin, "/imports?type="+string(importType)+"&site_id="+siteID, string(importType)+".csv", contents[index], nil)
	}
	return f.err
}
