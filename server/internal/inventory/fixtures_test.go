package inventory_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

type JSON = apptest.JSON

var parseDecimal = decimal.RequireFromString

// plant is a company with one item, and the ledger calls that higher modules make.
type plant struct {
	*apptest.Company
	t      *testing.T
	itemID uuid.UUID
}

func newPlant(t *testing.T, itemOverrides ...JSON) *plant {
	t.Helper()
	company := apptest.NewCompany(t)
	return &plant{Company: company, t: t, itemID: company.CreateItem("A", itemOverrides...).ID}
}

// newQuarantinedPlant returns a plant whose only stock is 10 of lot L1, all held.
func newQuarantinedPlant(t *testing.T) (*plant, inventory.HoldRef) {
	t.Helper()
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	return plant, plant.hold("L1", "10")
}

func (p *plant) run(work func(tx *database.Tx) error) {
	p.t.Helper()
	require.NoError(p.t, p.Transact(work))
}

func (p *plant) buildPosting(reason inventory.Reason, label string, at time.Time) inventory.Posting {
	refTypes := map[inventory.Reason]commonapi.RecordType{
		inventory.ReasonReceipt:  commonapi.RecordTypeReceipt,
		inventory.ReasonDispatch: commonapi.RecordTypeShipment,
		inventory.ReasonIssue:    commonapi.RecordTypeWorkOrder,
		inventory.ReasonOutput:   commonapi.RecordTypeWorkOrder,
		inventory.ReasonScrap:    commonapi.RecordTypeNonConformance,
	}
	return inventory.Posting{SiteID: p.SiteID, Reason: reason, RefType: refTypes[reason], RefID: uuid.New(), RefLabel: label, At: at}
}

// receive returns the receipt's id.
func (p *plant) receive(lot, qty, price string) uuid.UUID {
	p.t.Helper()
	return p.receiveAt(nil, lot, qty, price)
}

func (p *plant) receiveAt(at *time.Time, lot, qty, price string) uuid.UUID {
	p.t.Helper()
	var posting inventory.Posting
	p.run(func(tx *database.Tx) error {
		posting = p.buildPosting(inventory.ReasonReceipt, "GR-1", inventory.ResolveOccurredAt(tx, at))
		line := inventory.InLine{ItemID: p.itemID, Lot: lot, Qty: parseDecimal(qty), Value: new(parseDecimal(qty).Mul(parseDecimal(price)))}
		_, err := inventory.PostStockIn(p.t.Context(), tx, posting, []inventory.InLine{line})
		return err
	})
	return posting.RefID
}

func (p *plant) receiveInto(locationID uuid.UUID, lot, qty string) {
	p.t.Helper()
	p.run(func(tx *database.Tx) error {
		line := inventory.InLine{ItemID: p.itemID, LocationID: locationID, Lot: lot, Qty: parseDecimal(qty)}
		_, err := inventory.PostStockIn(p.t.Context(), tx, p.buildPosting(inventory.ReasonReceipt, "GR-1", tx.Now), []inventory.InLine{line})
		return err
	})
}

// postOut posts lines of the plant's item, and returns the posting and its moves.
func (p *plant) postOut(reason inventory.Reason, at *time.Time, lines ...inventory.OutLine) (posting inventory.Posting, moves []inventory.Move, err error) {
	for index := range lines {
		lines[index].ItemID = p.itemID
	}
	err = p.Transact(func(tx *database.Tx) (err error) {
		posting = p.buildPosting(reason, "DN-1", inventory.ResolveOccurredAt(tx, at))
		moves, err = inventory.PostStockOut(p.t.Context(), tx, posting, lines)
		return err
	})
	return posting, moves, err
}

func (p *plant) tryDispatch(qty string) error {
	_, _, err := p.postOut(inventory.ReasonDispatch, nil, inventory.OutLine{Qty: parseDecimal(qty)})
	return err
}

// dispatch returns the shipment's id. An empty lot takes the proposal.
func (p *plant) dispatch(lot, qty string) uuid.UUID {
	p.t.Helper()
	posting, _, err := p.postOut(inventory.ReasonDispatch, nil, inventory.OutLine{Lot: lot, Qty: parseDecimal(qty)})
	require.NoError(p.t, err)
	return posting.RefID
}

func (p *plant) tryReverse(refID uuid.UUID) error {
	return p.Transact(func(tx *database.Tx) error {
		return inventory.ReverseMoves(p.t.Context(), tx, refID, uuid.Nil, inventory.Correction{})
	})
}

func (p *plant) hold(lot, qty string) inventory.HoldRef {
	p.t.Helper()
	return p.holdAt(uuid.Nil, lot, qty)
}

func (p *plant) holdAt(locationID uuid.UUID, lot, qty string) inventory.HoldRef {
	p.t.Helper()
	ref := inventory.HoldRef{Type: commonapi.RecordTypeInspection, ID: uuid.New()}
	p.run(func(tx *database.Tx) error {
		line := inventory.HoldLine{ItemID: p.itemID, LocationID: locationID, Lot: lot, Qty: parseDecimal(qty), Ref: ref}
		return inventory.HoldStock(p.t.Context(), tx, p.SiteID, []inventory.HoldLine{line})
	})
	return ref
}

func (p *plant) recall(lot string) inventory.HoldRef {
	p.t.Helper()
	ref := inventory.HoldRef{Type: commonapi.RecordTypeNonConformance, ID: uuid.New()}
	p.run(func(tx *database.Tx) error {
		return inventory.HoldWholeLots(p.t.Context(), tx, ref, []inventory.LotKey{{ItemID: p.itemID, Lot: lot}})
	})
	return ref
}

func (p *plant) release(ref inventory.HoldRef) {
	p.t.Helper()
	p.run(func(tx *database.Tx) error { return inventory.ReleaseHolds(p.t.Context(), tx, ref.ID) })
}

func (p *plant) scrap(ref inventory.HoldRef) {
	p.t.Helper()
	p.run(func(tx *database.Tx) error {
		_, err := inventory.RemoveHeldStock(p.t.Context(), tx, p.buildPosting(inventory.ReasonScrap, "NC-1", tx.Now), ref.ID, nil)
		return err
	})
}

func (p *plant) buildCount(lot, qty string) JSON {
	return JSON{"location_id": p.LocationID, "lines": []JSON{{"item_id": p.itemID, "lot": lot, "counted_qty": qty}}}
}

func (p *plant) count(lot, qty string, overrides ...JSON) inventoryapi.StockCount {
	p.t.Helper()
	return apptest.Decode[inventoryapi.StockCount](p.Post("/stock-counts", p.buildCount(lot, qty).With(overrides...)))
}

func (p *plant) buildTransfer(targetID uuid.UUID, qty string) JSON {
	return JSON{"item_id": p.itemID, "from_location_id": p.LocationID, "to_location_id": targetID, "qty": qty}
}

func (p *plant) transfer(targetID uuid.UUID, qty string, overrides ...JSON) inventoryapi.StockTransfer {
	p.t.Helper()
	return apptest.Decode[inventoryapi.StockTransfer](p.Post("/stock-transfers", p.buildTransfer(targetID, qty).With(overrides...)))
}

// advanceOfflineHour returns a time after every posting so far, and moves the clock an hour past it.
func (p *plant) advanceOfflineHour() time.Time {
	p.Server.Clock.Advance(time.Hour)
	at := p.Server.Clock.Now()
	p.Server.Clock.Advance(time.Hour)
	return at
}

// describeStock returns one "location lot status qty" text per stock row.
func (p *plant) describeStock() []string {
	var rows []string
	for _, lot := range p.ListStockLots(p.itemID) {
		rows = append(rows, fmt.Sprint(lot.LocationCode, " ", lot.Lot, " ", lot.Status, " ", lot.Qty))
	}
	return rows
}

// describeNetVariance returns the net quantity and value of the item's count moves.
func (p *plant) describeNetVariance() string {
	var qty, value decimal.Decimal
	for _, move := range p.ListStockMoves(p.itemID) {
		switch {
		case move.Reason != inventoryapi.StockMoveReasonCount:
		case move.ToLocation != nil:
			qty, value = qty.Add(move.Qty), value.Add(*move.Value)
		default:
			qty, value = qty.Sub(move.Qty), value.Sub(*move.Value)
		}
	}
	return qty.String() + " at " + value.String()
}

func (p *plant) getOnHandQty() string { return p.GetItem(p.itemID).OnHandQty.String() }

func requireConflict(t *testing.T, err error, expectedCode string) *apperror.Error {
	t.Helper()
	var conflict *apperror.Error
	require.ErrorAs(t, err, &conflict)
	require.Equal(t, expectedCode, conflict.Code)
	return conflict
}
