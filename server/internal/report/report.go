// Package report produces the files that users download: the trip report as PDF, the track as GPX and the
// delivery list as CSV.
package report

import (
	"time"
	// The server's host may have no time zone database.
	_ "time/tzdata"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/fleet"
)

// MaxConcurrentReports bounds the memory of rendering, which holds all photos and fixes of a delivery.
const MaxConcurrentReports = 2

// PhotoReader returns the JPEG data of a stored photo, or not_found.
type PhotoReader interface {
	ReadByURL(url string) ([]byte, error)
}

// Service produces files. Callers check the access to a delivery first.
type Service struct {
	db          *gorm.DB
	clock       clockwork.Clock
	fleet       *fleet.Service
	photos      PhotoReader
	reportSlots *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, fleet *fleet.Service, photos PhotoReader) *Service {
	return &Service{db: db, clock: clock, fleet: fleet, photos: photos, reportSlots: semaphore.NewWeighted(MaxConcurrentReports)}
}

// File is a download. Name has only ASCII letters, digits, hyphens and the extension.
type File struct {
	Name    string
	Content []byte
}

// Locale selects the language, time zone and units of a file.
type Locale struct {
	Language apitypes.Language
	Location *time.Location
	Units    apitypes.Units
}

// ParseTimeZone returns the location of an IANA name, or UTC for nil.
func ParseTimeZone(name *string) (*time.Location, error) {
	if name == nil {
		return time.UTC, nil
	}
	location, err := time.LoadLocation(*name)
	// LoadLocation accepts "Local" for the server's own zone, which a report cannot name.
	if err != nil || *name == "Local" {
		return nil, apperror.New(apitypes.ErrorCodeInvalidRequest, "timeZone %q is not an IANA name", *name).WithField("timeZone")
	}
	return location, nil
}
