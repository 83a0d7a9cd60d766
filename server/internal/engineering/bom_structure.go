package engineering

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/money"
)

// structure holds some BOMs and every released BOM below them, by BOM id.
type structure struct {
	actor      *access.Actor
	lines      map[uuid.UUID][]db.ListStructureLinesRow
	operations map[uuid.UUID][]db.ListBomOperationsRow
	// subassemblyIDs are the released BOMs that some line refers to, each once.
	subassemblyIDs []uuid.UUID
	costs          map[uuid.UUID]bomCost
}

// bomCost is the cost of one unit.
type bomCost struct {
	material decimal.Decimal
	routing  decimal.Decimal
}

func (c bomCost) getTotal() decimal.Decimal { return c.material.Add(c.routing) }

func loadStructure(ctx context.Context, tx *database.Tx, bomIDs ...uuid.UUID) (*structure, error) {
	loaded := &structure{
		actor:      tx.Actor,
		lines:      map[uuid.UUID][]db.ListStructureLinesRow{},
		operations: map[uuid.UUID][]db.ListBomOperationsRow{},
		costs:      map[uuid.UUID]bomCost{},
	}
	lines, err := db.New(tx).ListStructureLines(ctx, db.ListStructureLinesParams{CompanyID: tx.Actor.CompanyID, BomIds: bomIDs})
	if err != nil {
		return nil, err
	}
	isListed := map[uuid.UUID]bool{}
	for _, line := range lines {
		loaded.lines[line.BomLine.BomID] = append(loaded.lines[line.BomLine.BomID], line)
		if line.ChildBomID != nil && !isListed[*line.ChildBomID] {
			isListed[*line.ChildBomID] = true
			loaded.subassemblyIDs = append(loaded.subassemblyIDs, *line.ChildBomID)
		}
	}
	operations, err := db.New(tx).ListBomOperations(ctx, db.ListBomOperationsParams{
		CompanyID: tx.Actor.CompanyID, BomIds: slices.Concat(bomIDs, loaded.subassemblyIDs),
	})
	for _, operation := range operations {
		loaded.operations[operation.BomOperation.BomID] = append(loaded.operations[operation.BomOperation.BomID], operation)
	}
	return loaded, err
}

// rollUpCost terminates because lines lead only to released BOMs, which have no cycle.
func (s *structure) rollUpCost(bomID uuid.UUID) bomCost {
	cost, isKnown := s.costs[bomID]
	if isKnown {
		return cost
	}
	for _, line := range s.lines[bomID] {
		cost.material = cost.material.Add(s.computeLineCost(line))
	}
	for _, operation := range s.operations[bomID] {
		cost.routing = cost.routing.Add(ComputeRoutingCost(operation.BomOperation.MinutesPerUnit, operation.HourlyRate))
	}
	s.costs[bomID] = cost
	return cost
}

func (s *structure) computeUnitCost(line db.ListStructureLinesRow) decimal.Decimal {
	if line.ChildBomID == nil {
		return line.ItemCost
	}
	return s.rollUpCost(*line.ChildBomID).getTotal()
}

func (s *structure) computeLineCost(line db.ListStructureLinesRow) decimal.Decimal {
	return addScrap(line.BomLine.QtyPer, line.BomLine.ScrapPct).Mul(s.computeUnitCost(line)).Round(money.QuantityPlaces)
}

func (s *structure) convertLines(bomID uuid.UUID) []engineeringapi.BomLine {
	lines := make([]engineeringapi.BomLine, len(s.lines[bomID]))
	for index, row := range s.lines[bomID] {
		lines[index] = engineeringapi.BomLine{
			ID:       row.BomLine.ID,
			ItemID:   row.BomLine.ItemID,
			Sku:      row.Sku,
			ItemName: row.ItemName,
			Unit:     row.Unit,
			QtyPer:   row.BomLine.QtyPer,
			ScrapPct: row.BomLine.ScrapPct,
			BomID:    row.ChildBomID,
			UnitCost: s.actor.RevealCost(s.computeUnitCost(row)),
			Cost:     s.actor.RevealCost(s.computeLineCost(row)),
		}
	}
	return lines
}

func (s *structure) convertOperations(bomID uuid.UUID) []engineeringapi.BomOperation {
	operations := make([]engineeringapi.BomOperation, len(s.operations[bomID]))
	for index, row := range s.operations[bomID] {
		stored := row.BomOperation
		operations[index] = engineeringapi.BomOperation{
			ID:             stored.ID,
			Seq:            stored.Seq,
			Name:           stored.Name,
			WorkCentreID:   stored.WorkCentreID,
			WorkCentreName: row.WorkCentreName,
			MinutesPerUnit: stored.MinutesPerUnit,
			Cost:           s.actor.RevealCost(ComputeRoutingCost(stored.MinutesPerUnit, row.HourlyRate)),
		}
	}
	return operations
}

func (s *structure) convertSubassemblies() []engineeringapi.BomSubassembly {
	subassemblies := make([]engineeringapi.BomSubassembly, len(s.subassemblyIDs))
	for index, bomID := range s.subassemblyIDs {
		subassemblies[index] = engineeringapi.BomSubassembly{BomID: bomID, Lines: s.convertLines(bomID)}
	}
	return subassemblies
}
