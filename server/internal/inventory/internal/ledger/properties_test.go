package ledger_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/money"
)

// sites is one item at two sites of two locations each.
type sites struct {
	journal     ledger.Journal
	positions   []*ledger.Position
	locationIDs map[*ledger.Position][]uuid.UUID
	refIDs      []uuid.UUID
}

func newSites() *sites {
	state := &sites{locationIDs: map[*ledger.Position][]uuid.UUID{}, refIDs: []uuid.UUID{{1}, {2}, {3}}}
	for index := range byte(2) {
		position := &ledger.Position{SiteID: uuid.UUID{index + 1}, Currency: money.Currency{Digits: 2}}
		state.positions = append(state.positions, position)
		state.locationIDs[position] = []uuid.UUID{{index + 1, 1}, {index + 1, 2}}
	}
	return state
}

func drawQty(t *rapid.T) decimal.Decimal {
	return decimal.New(rapid.Int64Range(1, 200).Draw(t, "qty"), -1)
}

func (s *sites) drawLot(t *rapid.T) (*ledger.Position, *ledger.Lot) {
	position := s.positions[rapid.IntRange(0, 1).Draw(t, "site")]
	locationID := rapid.SampledFrom(s.locationIDs[position]).Draw(t, "location")
	return position, position.EnsureLot(locationID, rapid.SampledFrom([]string{"L1", "L2"}).Draw(t, "lot"), time.Time{})
}

func (s *sites) drawHoldKey(t *rapid.T, lot *ledger.Lot) ledger.HoldKey {
	return ledger.HoldKey{Ref: ledger.HoldRef{ID: rapid.SampledFrom(s.refIDs).Draw(t, "ref")}, Lot: lot.Code}
}

func (s *sites) sumQuarantineQty() decimal.Decimal {
	return s.positions[0].GetQuarantineQty().Add(s.positions[1].GetQuarantineQty())
}

func (s *sites) settle() {
	for _, position := range s.positions {
		position.Settle()
	}
}

func (s *sites) listActions() map[string]func(*rapid.T) {
	return map[string]func(*rapid.T){
		"receive": func(t *rapid.T) {
			position, lot := s.drawLot(t)
			s.journal.Receive(ledger.Origin{}, position, lot, drawQty(t), new(drawQty(t)))
		},
		"issue": func(t *rapid.T) {
			position, lot := s.drawLot(t)
			quarantineQty, reservedQty := position.GetQuarantineQty(), position.GetReservedQty()
			s.journal.Issue(ledger.Origin{}, position, ledger.Demand{Qty: drawQty(t), Lot: lot.Code})
			s.settle()
			require.Equal(t, quarantineQty.String(), position.GetQuarantineQty().String(), "quarantine after an issue")
			require.Equal(t, reservedQty.String(), position.GetReservedQty().String(), "reservations after an issue")
		},
		"count": func(t *rapid.T) {
			position, lot := s.drawLot(t)
			s.journal.Adjust(ledger.Origin{}, position, lot, drawQty(t).Sub(lot.Qty))
		},
		"transfer": func(t *rapid.T) {
			source, lot := s.drawLot(t)
			target, targetLot := s.drawLot(t)
			if lot.LocationID == targetLot.LocationID {
				return
			}
			quarantineQty := s.sumQuarantineQty()
			s.journal.Transfer(ledger.Origin{}, ledger.Transfer{
				Demand: ledger.Demand{Qty: drawQty(t), LocationID: lot.LocationID}, Source: source, Target: target,
				TargetLocationID: targetLot.LocationID, IsQuarantineFirst: rapid.Bool().Draw(t, "isQuarantineFirst"),
			})
			s.settle()
			require.Equal(t, quarantineQty.String(), s.sumQuarantineQty().String(), "quarantine after a transfer")
		},
		"reserve": func(t *rapid.T) {
			position, _ := s.drawLot(t)
			position.Reserve(uuid.Nil, rapid.SampledFrom(s.refIDs).Draw(t, "line"), drawQty(t))
		},
		"hold": func(t *rapid.T) {
			position, lot := s.drawLot(t)
			position.AddHold(s.drawHoldKey(t, lot), drawQty(t), lot.LocationID)
		},
		"recall": func(t *rapid.T) {
			_, lot := s.drawLot(t)
			key := s.drawHoldKey(t, lot)
			for _, position := range s.positions {
				position.WholeLotHolds = append(position.WholeLotHolds, key)
			}
		},
		"end holds": func(t *rapid.T) {
			refID, isScrapped := rapid.SampledFrom(s.refIDs).Draw(t, "ref"), rapid.Bool().Draw(t, "isScrapped")
			for _, position := range s.positions {
				if isScrapped {
					s.journal.RemoveHeld(ledger.Origin{}, position, refID, new(drawQty(t)))
				}
				position.EndHolds(refID)
			}
		},
		"": s.checkInvariants,
	}
}

func (s *sites) checkInvariants(t *rapid.T) {
	s.settle()
	for _, position := range s.positions {
		var qty, value decimal.Decimal
		for _, move := range s.journal.Moves {
			if move.To.SiteID == position.SiteID {
				qty, value = qty.Add(move.Qty), value.Add(move.Value)
			}
			if move.From.SiteID == position.SiteID {
				qty, value = qty.Sub(move.Qty), value.Sub(move.Value)
			}
		}
		require.Equal(t, qty.String(), position.Qty.String(), "quantity")
		require.Equal(t, value.String(), position.Value.String(), "value")
		require.False(t, value.IsNegative() || (qty.IsZero() && !value.IsZero()), "value %s for quantity %s", value, qty)
		require.True(t, position.GetQuarantineQty().Add(position.GetReservedQty()).LessThanOrEqual(qty), "claims exceed the quantity")
		for _, lot := range position.Lots {
			require.False(t, lot.GetUsableQty().IsNegative(), "lot %+v", lot)
			requireQuarantineMatchesHolds(t, position, lot)
		}
	}
}

func requireQuarantineMatchesHolds(t *rapid.T, position *ledger.Position, lot *ledger.Lot) {
	var largestQty, totalQty decimal.Decimal
	for _, hold := range position.Holds {
		if hold.Lot == lot.Code && hold.LocationID == lot.LocationID {
			require.False(t, decimal.Min(hold.Qty, hold.MissingQty, hold.SuspectQty).IsNegative(), "hold %+v", hold)
			largestQty, totalQty = decimal.Max(largestQty, hold.GetQuarantineQty()), totalQty.Add(hold.GetQuarantineQty())
		}
	}
	require.False(t, lot.QuarantineQty.LessThan(largestQty) || lot.QuarantineQty.GreaterThan(totalQty),
		"quarantine %s is outside %s to %s", lot.QuarantineQty, largestQty, totalQty)
}

func TestJournal_RandomPostingsAndHolds_KeepsInvariants(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) { t.Repeat(newSites().listActions()) })
}
