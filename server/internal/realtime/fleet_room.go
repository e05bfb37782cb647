package realtime

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"kilopost/server/internal/delivery"
)

const (
	// fleetQueueLength is the number of batches by which a member can fall behind before it is dropped.
	fleetQueueLength  = 1024
	maxRangesPerBatch = 200
)

type fleetFrame struct {
	deliveryID uuid.UUID
	content    []byte
}

// fleetRoom sends operators the events of all deliveries. It reads and encodes each event once for all members.
type fleetRoom struct {
	options Options
	ranges  *workQueue[delivery.EventRange]
	// listening is closed by the first LISTEN, before which a member would miss events.
	listening     chan struct{}
	markListening func()

	mutex  sync.Mutex
	queues map[*session]chan []fleetFrame
}

func newFleetRoom(options Options) *fleetRoom {
	listening := make(chan struct{})
	return &fleetRoom{
		options: options, ranges: newWorkQueue[delivery.EventRange](), queues: map[*session]chan []fleetFrame{},
		listening: listening, markListening: sync.OnceFunc(func() { close(listening) }),
	}
}

func (r *fleetRoom) addMember(ctx context.Context, member *session) (<-chan []fleetFrame, error) {
	select {
	case <-r.listening:
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.queues[member] == nil {
		r.queues[member] = make(chan []fleetFrame, fleetQueueLength)
	}
	return r.queues[member], nil
}

func (r *fleetRoom) removeMember(member *session) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.queues, member)
}

func (r *fleetRoom) enqueueRange(eventRange delivery.EventRange) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.queues) > 0 {
		r.ranges.addItem(eventRange)
	}
}

func (r *fleetRoom) handleListenerConnection() {
	r.disconnectMembers()
	r.markListening()
}

// disconnectMembers follows a loss of events. The room has no replay; a client reloads its data when it reconnects.
func (r *fleetRoom) disconnectMembers() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for member := range r.queues {
		member.cancel(errEventsMissed)
	}
}

func (r *fleetRoom) relayEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.ranges.ready:
		}
		for ranges := range slices.Chunk(r.ranges.takeItems(), maxRangesPerBatch) {
			if err := r.broadcastEvents(ctx, ranges); err != nil && ctx.Err() == nil {
				r.options.Logger.Warn("fleet room lost events", "error", err)
				r.disconnectMembers()
				break
			}
		}
	}
}

func (r *fleetRoom) broadcastEvents(ctx context.Context, ranges []delivery.EventRange) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	events, err := r.options.Deliveries.ListEvents(ctx, ranges...)
	if err != nil {
		return err
	}
	batch := make([]fleetFrame, len(events))
	for index, event := range events {
		content, err := encodeFrame(serverFrame{Event: string(event.Event), Data: event})
		if err != nil {
			return err
		}
		batch[index] = fleetFrame{deliveryID: event.DeliveryID, content: content}
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	for member, queue := range r.queues {
		select {
		case queue <- batch:
		default:
			member.cancel(errEventsMissed)
		}
	}
	return nil
}
