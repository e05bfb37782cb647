package report

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/routepoint"
	"kilopost/server/internal/tracking"
)

// trip is the content of a trip report.
type trip struct {
	header          apitypes.DeliveryHeader
	routeLine       orb.LineString
	stops           []apitypes.Point
	generatedPoints []routepoint.Point
	checklist       []apitypes.ChecklistItem
	statusChanges   []apitypes.StatusChange
	photoMessages   []apitypes.ChatMessage
	track           []apitypes.TrackSegment
	crossings       []timedCrossing
}

// RenderTripReport returns the PDF report of a delivery in any status.
func (s *Service) RenderTripReport(ctx context.Context, row *delivery.Delivery, locale Locale) (File, error) {
	if err := s.reportSlots.Acquire(ctx, 1); err != nil {
		return File{}, fmt.Errorf("wait to render report of delivery %s: %w", row.ID, err)
	}
	defer s.reportSlots.Release(1)

	db := s.db.WithContext(ctx)
	headers, err := delivery.BuildHeaders(db, []delivery.Delivery{*row})
	if err != nil {
		return File{}, err
	}
	content := &trip{header: headers[0]}
	if err := content.loadPlan(db); err != nil {
		return File{}, err
	}
	if err := content.loadHistory(db); err != nil {
		return File{}, err
	}
	pdf, err := renderTripReport(content, s.photos, locale, s.clock.Now())
	if err != nil {
		return File{}, fmt.Errorf("render report of delivery %s: %w", row.ID, err)
	}
	return File{Name: "kilopost-" + row.Code + ".pdf", Content: pdf}, nil
}

func (t *trip) loadPlan(db *gorm.DB) (err error) {
	if t.routeLine, err = delivery.LoadRouteLine(db, t.header.ID); err != nil {
		return err
	}
	if t.checklist, err = delivery.LoadChecklist(db, t.header.ID); err != nil {
		return err
	}
	points, err := delivery.LoadPoints(db, t.header.ID)
	for _, point := range points {
		if point.Generated {
			t.generatedPoints = append(t.generatedPoints, delivery.ToRoutePoint(point))
		} else {
			t.stops = append(t.stops, point)
		}
	}
	return err
}

func (t *trip) loadHistory(db *gorm.DB) (err error) {
	if t.statusChanges, err = delivery.LoadStatusChanges(db, t.header.ID); err != nil {
		return err
	}
	err = db.Order("sequence").Find(&t.photoMessages, "delivery_id = ? AND image_url IS NOT NULL", t.header.ID).Error
	if err != nil {
		return fmt.Errorf("load chat photos of delivery %s: %w", t.header.ID, err)
	}
	fixes, err := tracking.LoadVertices(db, t.header.ID)
	t.track = tracking.BuildSegments(fixes)
	t.crossings = findTimedCrossings(fixes, t.generatedPoints)
	return err
}
