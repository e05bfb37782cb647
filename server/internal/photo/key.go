package photo

import (
	"fmt"
	"path/filepath"
	"strings"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
)

// Variant is one of the files of a photo. Its value is the suffix of the file name.
type Variant string

// The variants of every photo.
const (
	VariantFull      Variant = ".jpg"
	VariantThumbnail Variant = ".thumbnail.jpg"
)

// Key identifies a photo within its delivery.
type Key struct {
	DeliveryID uuid.UUID
	PhotoID    uuid.UUID
}

func (k Key) formatURL() string {
	return fmt.Sprintf("/deliveries/%s/photos/%s", k.DeliveryID, k.PhotoID)
}

func (k Key) formatRelativePath(variant Variant) string {
	return filepath.Join(k.DeliveryID.String(), k.PhotoID.String()+string(variant))
}

func (k Key) toAPI() apitypes.Photo {
	return apitypes.Photo{URL: k.formatURL(), ThumbnailURL: k.formatURL() + "/thumbnail"}
}

// parseURL accepts only the exact output of formatURL, because clients request a stored URL with their token.
func parseURL(url string) (key Key, isValid bool) {
	deliverySegment, photoSegment, _ := strings.Cut(strings.TrimPrefix(url, "/deliveries/"), "/photos/")
	deliveryID, deliveryErr := uuid.Parse(deliverySegment)
	photoID, photoErr := uuid.Parse(photoSegment)
	key = Key{DeliveryID: deliveryID, PhotoID: photoID}
	return key, deliveryErr == nil && photoErr == nil && key.formatURL() == url
}
