package tracking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/pagination"
)

const fixPageSize = 1000

type fixKey struct {
	At       time.Time
	ClientID uuid.UUID
}

// ListFixes returns a page of a delivery's fixes in time order.
func (s *Service) ListFixes(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, cursor *string,
) (apitypes.PositionFixPage, error) {
	if _, err := s.deliveries.Find(ctx, principal, deliveryID); err != nil {
		return apitypes.PositionFixPage{}, err
	}
	key, err := pagination.DecodeCursor[fixKey](cursor)
	if err != nil {
		return apitypes.PositionFixPage{}, err
	}
	query := SelectFixes(s.db.WithContext(ctx), deliveryID)
	if key != nil {
		query = query.Where("(at, client_id) > (?, ?)", key.At, key.ClientID)
	}
	var fixes []apitypes.PositionFix
	if err := query.Limit(fixPageSize + 1).Find(&fixes).Error; err != nil {
		return apitypes.PositionFixPage{}, fmt.Errorf("list fixes of delivery %s: %w", deliveryID, err)
	}
	fixes, nextCursor := pagination.SplitPage(fixes, fixPageSize, func(fix apitypes.PositionFix) fixKey {
		return fixKey{At: fix.At, ClientID: fix.ClientID}
	})
	return apitypes.PositionFixPage{Items: fixes, NextCursor: nextCursor}, nil
}
