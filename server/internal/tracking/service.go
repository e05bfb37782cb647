// Package tracking stores position fixes, and derives a delivery's distance, last position and track from them.
package tracking

import (
	"gorm.io/gorm"

	"kilopost/server/internal/delivery"
)

// ProblemReviewer opens and resolves the problems that a fix batch affects.
type ProblemReviewer interface {
	ReviewChange(change *delivery.Change) error
}

// Service stores and reads fixes.
type Service struct {
	db         *gorm.DB
	deliveries *delivery.Service
	problems   ProblemReviewer
}

// NewService returns a Service, and registers the hook that ends a stop whose later fixes arrived before it.
func NewService(db *gorm.DB, deliveries *delivery.Service, problems ProblemReviewer) *Service {
	deliveries.AddTransitionHook(resumeIfDriving)
	return &Service{db: db, deliveries: deliveries, problems: problems}
}
