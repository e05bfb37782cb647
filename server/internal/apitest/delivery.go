package apitest

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
)

// Delivery is a delivery under test, with the users who work on it.
type Delivery struct {
	// Delivery is the snapshot from the end of the set-up. Reload returns the current one.
	apitypes.Delivery
	Server   *Server
	Operator *Client
	// Driver is nil before MustJoin.
	Driver *Client
	// Path is /deliveries/<id>.
	Path string
}

// MustCreateDelivery creates a delivery as a new operator. Each of options can change its input.
func (s *Server) MustCreateDelivery(t testing.TB, options ...func(*apitypes.DeliveryInput)) *Delivery {
	t.Helper()
	input := apitypes.DeliveryInput{Title: "Steel coils"}
	for _, applyOption := range options {
		applyOption(&input)
	}
	operator := s.MustCreateOperator(t)
	created := Decode[apitypes.Delivery](t, operator.Post(t, "/deliveries", input))
	return &Delivery{Delivery: created, Server: s, Operator: operator, Path: "/deliveries/" + created.ID.String()}
}

// MustStartDelivery creates a delivery without a checklist, which a new driver joins and starts.
func (s *Server) MustStartDelivery(t testing.TB, options ...func(*apitypes.DeliveryInput)) *Delivery {
	t.Helper()
	started := s.MustCreateDelivery(t, options...).MustJoin(t)
	started.MustChangeStatus(t, started.Driver, apitypes.DeliveryStatusInTransit)
	started.Delivery = started.Reload(t)
	return started
}

// WithPoints is an option of MustCreateDelivery.
func WithPoints(points ...apitypes.PointInput) func(*apitypes.DeliveryInput) {
	return func(input *apitypes.DeliveryInput) { input.Points = &points }
}

// WithRouteLine is an option of MustCreateDelivery.
func WithRouteLine(line apitypes.RouteLine) func(*apitypes.DeliveryInput) {
	return func(input *apitypes.DeliveryInput) { input.RouteLine = &line }
}

// WithChecklist is an option of MustCreateDelivery.
func WithChecklist(items ...apitypes.ChecklistItemInput) func(*apitypes.DeliveryInput) {
	return func(input *apitypes.DeliveryInput) { input.Checklist = &items }
}

// JoinDelivery sends a join request.
func (c *Client) JoinDelivery(t testing.TB, code string) Response {
	t.Helper()
	return c.Post(t, "/deliveries/join", apitypes.JoinRequest{Code: code})
}

// MustJoin makes a new driver the Driver of d, and returns d.
func (d *Delivery) MustJoin(t testing.TB) *Delivery {
	t.Helper()
	d.Driver = d.Server.MustCreateDriver(t)
	d.Delivery = Decode[apitypes.Delivery](t, d.Driver.JoinDelivery(t, d.Code))
	return d
}

// MustRelease releases the code. Driver is then a former driver.
func (d *Delivery) MustRelease(t testing.TB) {
	t.Helper()
	RequireSuccess(t, d.Operator.Post(t, d.Path+"/release", nil))
}

// Reload returns the current snapshot.
func (d *Delivery) Reload(t testing.TB) apitypes.Delivery {
	t.Helper()
	return Decode[apitypes.Delivery](t, d.Operator.Get(t, d.Path))
}

// ChangeStatus sends a status command. Each of options can change it.
func (d *Delivery) ChangeStatus(
	t testing.TB, client *Client, to apitypes.DeliveryStatus, options ...func(*apitypes.StatusCommand),
) Response {
	t.Helper()
	command := apitypes.StatusCommand{ClientID: uuid.New(), To: to}
	for _, applyOption := range options {
		applyOption(&command)
	}
	return client.Post(t, d.Path+"/status", command)
}

// MustChangeStatus is ChangeStatus for a command that succeeds.
func (d *Delivery) MustChangeStatus(
	t testing.TB, client *Client, to apitypes.DeliveryStatus, options ...func(*apitypes.StatusCommand),
) apitypes.StatusChange {
	t.Helper()
	return Decode[apitypes.StatusChange](t, d.ChangeStatus(t, client, to, options...))
}

// WithOccurredAt is an option of ChangeStatus.
func WithOccurredAt(occurredAt time.Time) func(*apitypes.StatusCommand) {
	return func(command *apitypes.StatusCommand) { command.OccurredAt = &occurredAt }
}

// MustSendMessage sends a text message.
func (d *Delivery) MustSendMessage(t testing.TB, client *Client, text string) apitypes.ChatMessage {
	t.Helper()
	command := apitypes.MessageCommand{ClientID: uuid.New(), Text: &text}
	return Decode[apitypes.ChatMessage](t, client.Post(t, d.Path+"/messages", command))
}

// ListUpdates returns a page of the events after since.
func (d *Delivery) ListUpdates(t testing.TB, since int64) apitypes.DeliveryUpdates {
	t.Helper()
	return Decode[apitypes.DeliveryUpdates](t, d.Operator.Get(t, fmt.Sprintf("%s/updates?since=%d", d.Path, since)))
}

// ListAlerts returns the first page of alerts, newest first.
func (d *Delivery) ListAlerts(t testing.TB) []apitypes.AlertEvent {
	t.Helper()
	return Decode[apitypes.AlertEventPage](t, d.Operator.Get(t, d.Path+"/alerts")).Items
}

// AdvanceClock moves the fake clock forward, and returns the new time.
func (d *Delivery) AdvanceClock(duration time.Duration) time.Time {
	d.Server.Clock.Advance(duration)
	return d.Server.Clock.Now()
}
