// Package clock provides the current time to the rest of the server.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock is the source of every business timestamp.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time { return time.Now() }

// Adjustable runs at the speed of the system clock from the time that it was last set to.
// Its zero value equals the system clock.
type Adjustable struct {
	offset atomic.Int64
}

// Now implements Clock.
func (a *Adjustable) Now() time.Time { return time.Now().Add(time.Duration(a.offset.Load())) }

// Set moves the clock to instant.
func (a *Adjustable) Set(instant time.Time) { a.offset.Store(int64(time.Until(instant))) }

// Advance moves the clock forward by duration.
func (a *Adjustable) Advance(duration time.Duration) { a.offset.Add(int64(duration)) }
