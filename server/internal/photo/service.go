// Package photo validates uploaded photos and stores them on disk. Its callers check access to the delivery.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	unreferencedRetention  = 30 * 24 * time.Hour
	temporaryFileRetention = time.Hour
)

type photo struct {
	ID         uuid.UUID
	DeliveryID uuid.UUID
	CreatedAt  time.Time
}

// Service stores and reads photos.
type Service struct {
	db         *gorm.DB
	clock      clockwork.Clock
	files      fileStore
	transcoder transcoder
}

// NewService returns a service that keeps its files in directory.
func NewService(db *gorm.DB, clock clockwork.Clock, directory string) *Service {
	return &Service{db: db, clock: clock, files: newFileStore(directory), transcoder: newTranscoder()}
}

// CreateDirectory must be called before the first Store.
func (s *Service) CreateDirectory() error {
	return os.MkdirAll(s.files.temporaryDirectory, directoryMode)
}

// Store saves upload as a photo of the delivery. A repeated clientID returns the first result.
func (s *Service) Store(ctx context.Context, deliveryID, clientID uuid.UUID, upload []byte) (apitypes.Photo, error) {
	// The ID is derived, so that the retry of an interrupted upload replaces the files that it left.
	key := Key{DeliveryID: deliveryID, PhotoID: uuid.NewSHA1(deliveryID, clientID[:])}
	db := s.db.WithContext(ctx)

	var existingCount int64
	if err := db.Model(&photo{}).Where("id = ?", key.PhotoID).Count(&existingCount).Error; err != nil {
		return apitypes.Photo{}, fmt.Errorf("find photo %s: %w", key.PhotoID, err)
	}
	if existingCount > 0 {
		return key.toAPI(), nil
	}

	files, err := s.transcoder.createVariants(ctx, upload)
	if err != nil {
		return apitypes.Photo{}, err
	}
	if err := s.files.writeFiles(key, files); err != nil {
		return apitypes.Photo{}, classifyWriteError(key, err)
	}
	err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&photo{ID: key.PhotoID, DeliveryID: deliveryID}).Error
	if err != nil {
		return apitypes.Photo{}, fmt.Errorf("insert photo %s: %w", key.PhotoID, err)
	}
	return key.toAPI(), nil
}

// ReadVariant returns one of a photo's JPEG files.
func (s *Service) ReadVariant(key Key, variant Variant) ([]byte, error) {
	content, err := os.ReadFile(s.files.getPath(key, variant))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(apitypes.ErrorCodeNotFound, "delivery %s has no photo %s", key.DeliveryID, key.PhotoID)
	}
	if err != nil {
		return nil, fmt.Errorf("read photo %s: %w", key.PhotoID, err)
	}
	return content, nil
}

// ReadByURL returns the full-size JPEG file of a URL that Store returned.
func (s *Service) ReadByURL(url string) ([]byte, error) {
	key, isValid := parseURL(url)
	if !isValid {
		return nil, apperror.New(apitypes.ErrorCodeNotFound, "url %q is not a photo URL", url)
	}
	return s.ReadVariant(key, VariantFull)
}

// Reference exempts the photo at url from cleanup. It fails with photo_url_invalid unless the photo belongs to the
// delivery. A nil url is no error.
func Reference(tx *gorm.DB, deliveryID uuid.UUID, url *string) error {
	if url == nil {
		return nil
	}
	if key, isValid := parseURL(*url); isValid && key.DeliveryID == deliveryID {
		result := tx.Exec("UPDATE photos SET is_referenced = true WHERE id = ? AND delivery_id = ?", key.PhotoID, deliveryID)
		if result.Error != nil {
			return fmt.Errorf("reference photo %s: %w", key.PhotoID, result.Error)
		}
		if result.RowsAffected == 1 {
			return nil
		}
	}
	return apperror.New(apitypes.ErrorCodePhotoURLInvalid, "url %q is not a photo of delivery %s", *url, deliveryID)
}

// DeleteUnreferenced removes stale temporary files, and the photos that are still unreferenced 30 days after both
// their upload and the end of their delivery.
func (s *Service) DeleteUnreferenced(ctx context.Context) error {
	now := s.clock.Now()
	cutoff := now.Add(-unreferencedRetention)
	var keys []Key
	err := s.db.WithContext(ctx).Raw(`
		DELETE FROM photos USING deliveries
		WHERE NOT photos.is_referenced AND photos.created_at <= ? AND deliveries.id = photos.delivery_id
			AND coalesce(deliveries.ended_at, deliveries.cancelled_at) <= ?
		RETURNING photos.delivery_id, photos.id AS photo_id`, cutoff, cutoff).Scan(&keys).Error
	if err != nil {
		return fmt.Errorf("delete photos unreferenced since %s: %w", cutoff, err)
	}
	for _, key := range keys {
		err = errors.Join(err, s.files.deleteFiles(key))
	}
	return errors.Join(err, s.files.deleteTemporaryFiles(now.Add(-temporaryFileRetention)))
}
