// Package trackinglink manages the links through which a customer follows a delivery without an account.
package trackinglink

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/arrival"
	"kilopost/server/internal/delivery"
)

const validityAfterUnloading = 48 * time.Hour

type trackingLink struct {
	ID         uuid.UUID
	DeliveryID uuid.UUID
	Token      string
	CreatedAt  time.Time
}

// Service creates, revokes and resolves links.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	arrivals  *arrival.Service
	publicURL string
}

// NewService returns a Service whose links start with publicURL, which has no trailing slash.
func NewService(db *gorm.DB, clock clockwork.Clock, arrivals *arrival.Service, publicURL string) *Service {
	return &Service{db: db, clock: clock, arrivals: arrivals, publicURL: publicURL}
}

// CreateLink creates a link with a token of 128 random bits.
func (s *Service) CreateLink(ctx context.Context, row *delivery.Delivery) (apitypes.TrackingLink, error) {
	if !s.isTrackable(row) {
		return apitypes.TrackingLink{}, apperror.New(apitypes.ErrorCodeDeliveryEnded,
			"delivery %s is cancelled, or was unloaded at least %s ago", row.ID, validityAfterUnloading)
	}
	link := trackingLink{ID: uuid.New(), DeliveryID: row.ID, Token: rand.Text()}
	if err := s.db.WithContext(ctx).Create(&link).Error; err != nil {
		return apitypes.TrackingLink{}, fmt.Errorf("create tracking link for delivery %s: %w", row.ID, err)
	}
	return s.convertLink(link, row), nil
}

// ListLinks returns the valid links of a delivery, oldest first.
func (s *Service) ListLinks(ctx context.Context, row *delivery.Delivery) ([]apitypes.TrackingLink, error) {
	items := []apitypes.TrackingLink{}
	if !s.isTrackable(row) {
		return items, nil
	}
	var links []trackingLink
	if err := s.db.WithContext(ctx).Order("created_at, id").Find(&links, "delivery_id = ?", row.ID).Error; err != nil {
		return nil, fmt.Errorf("list tracking links of delivery %s: %w", row.ID, err)
	}
	for _, link := range links {
		items = append(items, s.convertLink(link, row))
	}
	return items, nil
}

// RevokeLink invalidates a link at once.
func (s *Service) RevokeLink(ctx context.Context, deliveryID, linkID uuid.UUID) error {
	result := s.db.WithContext(ctx).Delete(&trackingLink{}, "id = ? AND delivery_id = ?", linkID, deliveryID)
	if result.Error != nil {
		return fmt.Errorf("revoke tracking link %s: %w", linkID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apitypes.ErrorCodeNotFound, "delivery %s has no tracking link %s", deliveryID, linkID)
	}
	return nil
}

func (s *Service) isTrackable(row *delivery.Delivery) bool {
	expiresAt := calculateExpiry(row)
	return row.CancelledAt == nil && (expiresAt == nil || s.clock.Now().Before(*expiresAt))
}

func calculateExpiry(row *delivery.Delivery) *time.Time {
	if row.EndedAt == nil {
		return nil
	}
	return new(row.EndedAt.Add(validityAfterUnloading))
}

func (s *Service) convertLink(link trackingLink, row *delivery.Delivery) apitypes.TrackingLink {
	return apitypes.TrackingLink{
		ID:        link.ID,
		Token:     link.Token,
		URL:       s.publicURL + "/desk/track/" + link.Token,
		CreatedAt: link.CreatedAt,
		ExpiresAt: calculateExpiry(row),
	}
}
