package hub

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/platform/commonapi"
)

const (
	// minRelayInterval bounds the socket writes of a busy company, whatever its rate of transactions.
	minRelayInterval = 250 * time.Millisecond
	maxMergedIDCount = 5
)

// identifiedTypes keep their ids in a merged batch, because the id decides who is told.
var identifiedTypes = []commonapi.RecordType{commonapi.RecordTypeUser, commonapi.RecordTypeTask, commonapi.RecordTypeDocument}

// coalescer relays a company's first transaction at once, and then at most one merged batch per interval.
type coalescer struct {
	relay func(companyID uuid.UUID, changes []change)
	mutex sync.Mutex
	// waitingByCompany has an entry while a company's interval runs. It holds the changes of each transaction.
	waitingByCompany map[uuid.UUID][][]change
}

func (c *coalescer) addNotification(received notification) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if waiting, isRunning := c.waitingByCompany[received.CompanyID]; isRunning {
		c.waitingByCompany[received.CompanyID] = append(waiting, received.Changes)
		return
	}
	c.startInterval(received.CompanyID, received.Changes)
}

// startInterval requires the mutex.
func (c *coalescer) startInterval(companyID uuid.UUID, changes []change) {
	c.relay(companyID, changes)
	c.waitingByCompany[companyID] = nil
	time.AfterFunc(minRelayInterval, func() {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		switch waiting := c.waitingByCompany[companyID]; len(waiting) {
		case 0:
			delete(c.waitingByCompany, companyID)
		case 1:
			c.startInterval(companyID, waiting[0])
		default:
			c.startInterval(companyID, mergeChanges(slices.Concat(waiting...)))
		}
	})
}

// mergeChanges removes repeats, and the ids of a record type that has more than maxMergedIDCount.
func mergeChanges(changes []change) []change {
	changes = listDistinctChanges(changes, func(c change) change { return c })
	countsByType := map[commonapi.RecordType]int{}
	for _, changed := range changes {
		countsByType[changed.RecordType]++
	}
	return listDistinctChanges(changes, func(c change) change {
		if countsByType[c.RecordType] > maxMergedIDCount && !slices.Contains(identifiedTypes, c.RecordType) {
			c.ID = uuid.Nil
		}
		return c
	})
}
