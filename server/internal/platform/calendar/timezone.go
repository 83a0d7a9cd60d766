package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Sites must not depend on the host's timezone database.
)

var locationsByName sync.Map

// LoadTimezone returns the location of an IANA timezone name, and caches it.
func LoadTimezone(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, fmt.Errorf("%q is not an IANA timezone name", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}
