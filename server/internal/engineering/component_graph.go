package engineering

import (
	"maps"
	"slices"

	"github.com/google/uuid"
)

// componentGraph maps a parent item to its components.
type componentGraph map[uuid.UUID][]uuid.UUID

// measureDepth returns the greatest number of levels below any item. If the graph has a cycle it
// returns that instead, as a path that ends with its first item. The search begins at startIDs.
func (g componentGraph) measureDepth(startIDs []uuid.UUID) (maxDepth int, cycle []uuid.UUID) {
	search := depthSearch{graph: g, depths: map[uuid.UUID]int{}, pathIndexes: map[uuid.UUID]int{}}
	for _, itemID := range slices.AppendSeq(slices.Clone(startIDs), maps.Keys(g)) {
		if cycle := search.visitItem(itemID); cycle != nil {
			return 0, cycle
		}
		maxDepth = max(maxDepth, search.depths[itemID])
	}
	return maxDepth, nil
}

// depthSearch is a depth-first search that visits each item once.
type depthSearch struct {
	graph componentGraph
	// depths holds the items whose visit has finished.
	depths      map[uuid.UUID]int
	path        []uuid.UUID
	pathIndexes map[uuid.UUID]int
}

// visitItem records the item's depth, or returns the first cycle below it.
func (s *depthSearch) visitItem(itemID uuid.UUID) []uuid.UUID {
	if _, isFinished := s.depths[itemID]; isFinished {
		return nil
	}
	if index, isOnPath := s.pathIndexes[itemID]; isOnPath {
		return append(s.path[index:], itemID)
	}
	s.pathIndexes[itemID] = len(s.path)
	s.path = append(s.path, itemID)
	depth := 0
	for _, componentID := range s.graph[itemID] {
		if cycle := s.visitItem(componentID); cycle != nil {
			return cycle
		}
		depth = max(depth, s.depths[componentID]+1)
	}
	s.path = s.path[:len(s.path)-1]
	s.depths[itemID] = depth
	return nil
}
