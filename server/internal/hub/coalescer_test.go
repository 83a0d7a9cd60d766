package hub

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/platform/commonapi"
)

func buildChanges(recordType commonapi.RecordType, count int) []change {
	changes := make([]change, count)
	for index := range changes {
		changes[index] = change{RecordType: recordType, ID: uuid.New()}
	}
	return changes
}

// relayBurst returns the batches that result from one transaction for each change, all at the same instant.
func relayBurst(t *testing.T, changes []change) (batches [][]change) {
	synctest.Test(t, func(*testing.T) {
		relayed := make(chan []change, len(changes))
		subject := &coalescer{relay: func(_ uuid.UUID, batch []change) { relayed <- batch }, waitingByCompany: map[uuid.UUID][][]change{}}
		for _, changed := range changes {
			subject.addNotification(notification{Changes: []change{changed}})
		}
		<-time.After(3 * minRelayInterval) // The clock of synctest passes at once.
		for len(relayed) > 0 {
			batches = append(batches, <-relayed)
		}
	})
	return batches
}

func TestCoalescer_SmallBurst_RelaysTheFirstChangeAndThenTheOthersOnce(t *testing.T) {
	changes := buildChanges(commonapi.RecordTypeItem, 3)

	actual := relayBurst(t, append(changes, changes[2]))

	assert.Equal(t, [][]change{changes[:1], changes[1:]}, actual)
}

func TestCoalescer_LargeBurst_DropsTheIDs(t *testing.T) {
	changes := buildChanges(commonapi.RecordTypeItem, 100)

	assert.Equal(t, [][]change{changes[:1], {{RecordType: commonapi.RecordTypeItem}}}, relayBurst(t, changes))
}

func TestCoalescer_LargeBurstOfTasks_KeepsTheIDs(t *testing.T) {
	changes := buildChanges(commonapi.RecordTypeTask, 100)

	assert.Equal(t, [][]change{changes[:1], changes[1:]}, relayBurst(t, changes))
}
