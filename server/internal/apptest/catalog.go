package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/catalog/catalogapi"
)

// BuildItem returns a valid body for POST /items: a raw item counted in ea, named after sku.
func BuildItem(sku string) JSON { return JSON{"sku": sku, "name": sku, "type": "raw", "unit": "ea"} }

// CreateItem creates the item of BuildItem.
func (c *Company) CreateItem(sku string, overrides ...JSON) catalogapi.Item {
	c.Server.t.Helper()
	return Decode[catalogapi.Item](c.Post("/items", BuildItem(sku).With(overrides...)))
}

// GetItem returns an item with its stock at all sites.
func (c *Company) GetItem(id uuid.UUID) catalogapi.Item {
	c.Server.t.Helper()
	return Decode[catalogapi.Item](c.Get("/items/" + id.String()))
}
