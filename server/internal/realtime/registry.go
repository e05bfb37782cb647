package realtime

import (
	"slices"

	"github.com/google/uuid"
)

// addSession reports false once the hub has stopped.
func (h *Hub) addSession(added *session) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isStopped {
		h.sessions[added] = struct{}{}
		h.running.Add(1)
	}
	return !h.isStopped
}

func (h *Hub) removeSession(removed *session) {
	h.fleet.removeMember(removed)
	for deliveryID := range removed.cursors {
		h.removeRoomMember(deliveryID, removed)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.sessions, removed)
	h.running.Done()
}

func (h *Hub) addRoomMember(deliveryID uuid.UUID, added *session) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !slices.Contains(h.rooms[deliveryID], added) {
		h.rooms[deliveryID] = append(h.rooms[deliveryID], added)
	}
}

func (h *Hub) removeRoomMember(deliveryID uuid.UUID, removed *session) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.rooms[deliveryID] = slices.DeleteFunc(h.rooms[deliveryID], func(member *session) bool { return member == removed })
	if len(h.rooms[deliveryID]) == 0 {
		delete(h.rooms, deliveryID)
	}
}
