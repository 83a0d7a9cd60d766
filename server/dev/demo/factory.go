// Package demo builds the demo company, a pump maker with two sites, through the HTTP API.
// Its staff act with their own roles on a clock that replays the last six months.
package demo

import (
	"context"
	"math/rand/v2"
	"net/http"
	"time"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/clock"
)

const (
	timezoneName    = "Europe/London"
	historyDayCount = 182
)

// site is a site with the ids of its locations by code.
type site struct {
	id          string
	locationIDs map[string]string
}

// Factory seeds one company.
type Factory struct {
	client
	clock    *clock.Adjustable
	random   *rand.Rand
	timezone *time.Location
	// endTime is the clock's time before seeding; day is the date that is being replayed.
	endTime       time.Time
	startDay, day calendar.Date

	plant, workshop site
	// ids holds items by SKU, users by role, and partners, work centres and assets by name.
	ids map[string]string
	// agenda holds the work that earlier days have scheduled.
	agenda map[calendar.Date][]func()
	// availableQtys estimates the plant's stock by SKU, only to decide what to buy, make and ship.
	availableQtys                 map[string]float64
	deliveries                    []delivery
	backlog                       []openOrder
	invoiceCount, inspectionCount int
}

// NewFactory returns a factory that calls handler, whose server must run on serverClock.
func NewFactory(ctx context.Context, handler http.Handler, serverClock *clock.Adjustable, logins Logins) *Factory {
	factory := &Factory{
		client:        client{ctx: ctx, handler: handler, logins: logins, tokensByRole: map[string]string{}},
		clock:         serverClock,
		random:        rand.New(rand.NewPCG(7, 11)),
		endTime:       serverClock.Now(),
		ids:           map[string]string{},
		availableQtys: map[string]float64{},
		agenda:        map[calendar.Date][]func(){},
	}
	factory.timezone, factory.err = calendar.LoadTimezone(timezoneName)
	return factory
}

// Seed creates the whole demo.
func (f *Factory) Seed() error {
	if err := f.SeedHistory(historyDayCount); err != nil {
		return err
	}
	return f.SeedCurrentWork()
}

// SeedHistory creates the company and replays dayCount days up to yesterday.
func (f *Factory) SeedHistory(dayCount int) error {
	if f.err != nil {
		return f.err
	}
	defer f.clock.Set(f.endTime)
	f.startDay = f.getToday().AddDays(-dayCount)
	f.day = f.startDay.AddDays(-1)
	f.setTime(9, 0)
	f.createMasterData()
	for f.day = f.startDay; f.day.Before(f.getToday()); f.day = f.day.AddDays(1) {
		if isWorkingDay(f.day) {
			f.replayDay()
		}
	}
	f.clock.Set(f.endTime.Add(-2 * currentWorkAge))
	f.createOfficeRecords()
	return f.err
}

func (f *Factory) getToday() calendar.Date { return calendar.DateOf(f.endTime.In(f.timezone)) }

// setTime moves the clock to a time of the day that is being replayed.
func (f *Factory) setTime(hour, minute int) {
	f.clock.Set(f.day.StartIn(f.timezone).Add(time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute))
}
