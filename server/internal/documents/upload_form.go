package documents

import (
	"bufio"
	"cmp"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/filestore"
	"taktline/server/internal/platform/httpserver"
)

const (
	maxFileBytes  = 50 << 20
	maxTextLength = 200
	// sniffLength is the number of bytes that http.DetectContentType considers.
	sniffLength = 512
)

var (
	textFields = []string{"title", "ref_type", "ref_id", "document_id"}
	// passiveContentTypes cannot hold a script. Any other content is served as application/octet-stream.
	passiveContentTypes = []string{"application/pdf", "image/jpeg", "image/png", "image/gif", "image/webp", "video/mp4"}
)

type storedFile struct {
	path        string
	name        string
	contentType string
	sizeBytes   int32
}

type uploadForm struct {
	fields map[string]string
	file   *storedFile
}

// receiveForm streams the file part to store. If the form has a file, the caller removes it after any error.
func receiveForm(body *multipart.Reader, store filestore.Directory, companyID uuid.UUID) (uploadForm, error) {
	form := uploadForm{fields: map[string]string{}}
	for {
		part, err := body.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped EOF means a truncated body.
			return form, checkFile(form.file)
		}
		if err != nil {
			return form, convertReadError(err)
		}
		switch name := part.FormName(); {
		case name == "file" && form.file == nil:
			form.file, err = receiveFile(part, store, companyID)
		case slices.Contains(textFields, name):
			form.fields[name], err = receiveText(part)
		default:
			err = apperror.Invalid("body", "invalid", "the part %q is unknown or repeated", name)
		}
		if err != nil {
			return form, err
		}
	}
}

func receiveText(part *multipart.Part) (string, error) {
	content, err := io.ReadAll(io.LimitReader(part, utf8.UTFMax*maxTextLength+1))
	switch {
	case err != nil:
		return "", convertReadError(err)
	case utf8.RuneCount(content) > maxTextLength:
		return "", apperror.Invalid(part.FormName(), "too_long", "the value has more than %d characters", maxTextLength)
	case !httpserver.IsStorableText(string(content)):
		return "", apperror.Invalid(part.FormName(), "invalid_character", "the value contains NUL or invalid UTF-8")
	}
	return strings.TrimSpace(string(content)), nil
}

func receiveFile(part *multipart.Part, store filestore.Directory, companyID uuid.UUID) (*storedFile, error) {
	content := bufio.NewReader(io.LimitReader(bodyReader{part}, maxFileBytes+1))
	head, err := content.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	contentType := http.DetectContentType(head)
	if !slices.Contains(passiveContentTypes, contentType) {
		contentType = "application/octet-stream"
	}
	path, size, err := store.Save(companyID, content)
	if _, isStorageError := errors.AsType[*fs.PathError](err); isStorageError {
		return nil, errors.Join(apperror.New(http.StatusInsufficientStorage, "storage_unavailable", "STORAGE_DIRECTORY is full or not writable"), err)
	}
	if err != nil {
		return nil, err
	}
	return &storedFile{path: path, name: cleanFileName(part.FileName()), contentType: contentType, sizeBytes: int32(size)}, nil
}

func checkFile(file *storedFile) error {
	if file == nil || file.sizeBytes == 0 {
		return apperror.Invalid("file", "required", "the file part is missing or empty")
	}
	if file.sizeBytes > maxFileBytes {
		return &http.MaxBytesError{Limit: maxFileBytes}
	}
	return nil
}

// cleanFileName returns a name that is safe to show and to suggest for a download. It keeps the extension.
func cleanFileName(name string) string {
	name = strings.ToValidUTF8(name[strings.LastIndexAny(name, `/\`)+1:], "")
	characters := slices.DeleteFunc([]rune(name), func(character rune) bool { return !unicode.IsGraphic(character) })
	characters = characters[max(0, len(characters)-maxTextLength):]
	return cmp.Or(strings.Trim(string(characters), ". "), "file")
}

// bodyReader reports a failed read as the client's error, which distinguishes it from a failed write to storage.
type bodyReader struct{ io.Reader }

func (r bodyReader) Read(buffer []byte) (int, error) {
	count, err := r.Reader.Read(buffer)
	if err != nil && err != io.EOF {
		return count, convertReadError(err)
	}
	return count, err
}

func convertReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return &http.MaxBytesError{Limit: maxFileBytes}
	}
	return apperror.Invalid("body", "invalid", "the multipart body could not be read: %v", err)
}
