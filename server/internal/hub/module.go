// Package hub sends change events to WebSocket clients.
package hub

import "taktline/server/internal/platform/module"

// Register adds the module to host.
func Register(_ *module.Host) {}
