package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
)

// FindRole returns the role with exactly this name.
func (c *Company) FindRole(name string) identityapi.Role {
	c.Server.t.Helper()
	for _, role := range Decode[identityapi.RolePage](c.Get("/roles")).Data {
		if role.Name == name {
			return role
		}
	}
	c.Server.t.Fatalf("no role is named %q", name)
	return identityapi.Role{}
}

// BuildUser returns a valid body for POST /users: a user with Password and roleName at the first site.
func (c *Company) BuildUser(roleName string) JSON {
	return JSON{
		"email": GenerateEmail(), "name": roleName, "password": Password,
		"role_id": c.FindRole(roleName).ID, "site_ids": []uuid.UUID{c.SiteID},
	}
}

// CreateUserWithPermissions returns the client of a new user at the first site, whose role has exactly permissions.
func (c *Company) CreateUserWithPermissions(permissions ...string) *Client {
	c.Server.t.Helper()
	role := Decode[identityapi.Role](c.Post("/roles", JSON{"name": uuid.NewString(), "permissions": append([]string{}, permissions...)}))
	return c.CreateUser(role.Name)
}
