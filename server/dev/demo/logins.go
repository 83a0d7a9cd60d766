package demo

import (
	"encoding/json"
	"fmt"
	"os"
)

// The default roles, as which the demo's staff act.
const (
	admin       = "Admin"
	salesperson = "Sales"
	buyer       = "Buyer"
	planner     = "Planner"
	operator    = "Operator"
	storekeeper = "Storekeeper"
	inspector   = "Inspector"
	technician  = "Maintenance technician"
	accountant  = "Finance"
)

// Logins is the content of dev/logins.json: one user per role, the admin first.
type Logins struct {
	Password string `json:"password"`
	Users    []User `json:"users"`
}

// User is one member of the demo's staff.
type User struct {
	Role  string `json:"role"`
	Name  string `json:"name"`
	Email string `json:"email"`
}

// ReadLogins reads a logins file.
func ReadLogins(path string) (Logins, error) {
	var logins Logins
	content, err := os.ReadFile(path)
	if err != nil {
		return logins, err
	}
	if err := json.Unmarshal(content, &logins); err != nil {
		return logins, fmt.Errorf("parse %s: %w", path, err)
	}
	if len(logins.Users) == 0 || logins.Users[0].Role != admin {
		return logins, fmt.Errorf("the first user of %s must have the role %s", path, admin)
	}
	return logins, nil
}
