// Package realtime serves the WebSocket. It relays the deliveries' event log, which PostgreSQL's NOTIFY announces
// to every replica.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
	"github.com/jonboulle/clockwork"

	"kilopost/server/api"
	"kilopost/server/internal/account"
	"kilopost/server/internal/chat"
	"kilopost/server/internal/delivery"
)

// Options are the dependencies of a Hub.
type Options struct {
	Listener   *pgxlisten.Listener
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Accounts   *account.Service
	Deliveries *delivery.Service
	Chat       *chat.Service
	// AllowedOrigins are the web origins that may connect, besides the host of the request.
	AllowedOrigins []string
}

// Hub holds the sockets of one replica.
type Hub struct {
	options Options
	schemas openapi3.Schemas
	fleet   *fleetRoom

	mutex     sync.Mutex
	sessions  map[*session]struct{}
	rooms     map[uuid.UUID][]*session
	isStopped bool
	running   sync.WaitGroup
}

// NewHub returns a Hub, and registers it with the listener.
func NewHub(options Options) (*Hub, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	hub := &Hub{
		options: options, schemas: contract.Components.Schemas, fleet: newFleetRoom(options),
		sessions: map[*session]struct{}{}, rooms: map[uuid.UUID][]*session{},
	}
	options.Listener.Handle(delivery.EventChannel, hub)
	return hub, nil
}

// Run relays events to the fleet room until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	h.fleet.relayEvents(ctx)

	h.mutex.Lock()
	h.isStopped = true
	for member := range h.sessions {
		member.cancel(errServerStopping)
	}
	h.mutex.Unlock()
	h.running.Wait()
}

// CountConnections returns the number of open sockets.
func (h *Hub) CountConnections() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.sessions)
}

// HandleNotification marks the room of a delivery with new events stale. It does not block.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var eventRange delivery.EventRange
	if err := json.Unmarshal([]byte(notification.Payload), &eventRange); err != nil {
		return fmt.Errorf("parse event range %q: %w", notification.Payload, err)
	}
	h.fleet.enqueueRange(eventRange)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, member := range h.rooms[eventRange.DeliveryID] {
		member.staleRooms.addItem(eventRange.DeliveryID)
	}
	return nil
}

// HandleBacklog marks every room stale, because notifications are lost while the LISTEN connection is down.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.fleet.handleListenerConnection()

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for deliveryID, members := range h.rooms {
		for _, member := range members {
			member.staleRooms.addItem(deliveryID)
		}
	}
	return nil
}
