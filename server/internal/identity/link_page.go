package identity

import (
	_ "embed"
	"html/template"
	"net/http"
	"net/url"

	"taktline/server/internal/identity/identityapi"
)

//go:embed link_page.html
var linkPageSource string

var linkPageTemplate = template.Must(template.New("link_page").Parse(linkPageSource))

// linkPage is the response of a mailed link. Mail programs do not open an app's own URL scheme,
// so the mail links to this page, and the page links to the app.
type linkPage struct{ AppURL template.URL }

func buildAppURL(publicURL string, link identityapi.GetLinkPageParams) template.URL {
	query := url.Values{"code": {link.Code}, "purpose": {string(link.Purpose)}, "server": {publicURL}}
	return template.URL("taktline://sign-in-link?" + query.Encode())
}

// VisitGetLinkPageResponse implements identityapi.GetLinkPageResponseObject.
func (p linkPage) VisitGetLinkPageResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("Referrer-Policy", "no-referrer")
	return linkPageTemplate.Execute(w, p)
}
