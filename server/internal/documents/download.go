package documents

import (
	"errors"
	"io"
	"mime"
	"net/http"
	"os"
	"strconv"

	"taktline/server/internal/documents/internal/db"
)

// download sends a file with the headers that stop a browser from rendering or running it.
type download struct {
	revision db.Document
	file     *os.File
}

func (d download) VisitDownloadDocumentResponse(w http.ResponseWriter) error {
	header := w.Header()
	header.Set("Content-Type", d.revision.ContentType)
	header.Set("Content-Length", strconv.Itoa(int(d.revision.SizeBytes)))
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.revision.FileName}))
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	header.Set("Cache-Control", "private, no-store")
	_, err := io.Copy(w, d.file)
	return errors.Join(err, d.file.Close())
}
