// Package tasksapi holds the API types of tasks and workflows.
package tasksapi

import (
	"slices"

	"taktline/server/internal/platform/event"
)

// ListEventNames returns the distinct names of the events that are an EventName.
// A subscriber runs no query if there are none.
func ListEventNames(events []event.Event) []string {
	var names []string
	for _, published := range events {
		if name := published.Name(); EventName(name).Valid() && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names
}
