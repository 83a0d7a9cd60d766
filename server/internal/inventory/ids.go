package inventory

import (
	"slices"

	"github.com/google/uuid"
)

// collectIDs returns one id per line, in the order of lines.
func collectIDs[Line any](lines []Line, getID func(Line) uuid.UUID) []uuid.UUID {
	ids := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		ids[index] = getID(line)
	}
	return ids
}

// listDistinctIDs returns ids without duplicates and without uuid.Nil.
func listDistinctIDs(ids []uuid.UUID) []uuid.UUID {
	isSeen := map[uuid.UUID]bool{uuid.Nil: true}
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool {
		isRepeat := isSeen[id]
		isSeen[id] = true
		return isRepeat
	})
}
