package apptest

import "taktline/server/internal/partners/partnersapi"

// BuildPartner returns a valid body for POST /partners: a partner that is both customer and supplier.
func BuildPartner(name string) JSON { return JSON{"name": name, "kind": "both"} }

// CreatePartner creates the partner of BuildPartner.
func (c *Company) CreatePartner(name string, overrides ...JSON) partnersapi.Partner {
	c.Server.t.Helper()
	return Decode[partnersapi.Partner](c.Post("/partners", BuildPartner(name).With(overrides...)))
}
