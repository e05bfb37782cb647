package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/photo"
)

const photoCacheControl = "private, max-age=86400, immutable"

// authorizeUpload runs in the operationGuard, before the body is read. Anyone can register as a driver, and could
// otherwise exhaust the bodyBudget with stalled uploads.
func (h *Handlers) authorizeUpload(ctx context.Context, principal account.Principal, rawDeliveryID string) error {
	deliveryID, err := uuid.Parse(rawDeliveryID)
	if err != nil {
		return apperror.NewInvalidField("id", "%q is not a UUID", rawDeliveryID)
	}
	return h.Deliveries.AuthorizeUpload(ctx, principal, deliveryID)
}

func (h *Handlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	parts, err := readFormParts(request.Body)
	if err != nil {
		return nil, apperror.New(apitypes.ErrorCodeInvalidRequest, "body is not a multipart form: %v", err)
	}
	clientID, err := uuid.ParseBytes(parts["clientId"])
	if err != nil {
		return nil, apperror.NewInvalidField("clientId", "is not a UUID")
	}
	file, hasFile := parts["file"]
	if !hasFile {
		return nil, apperror.NewInvalidField("file", "is missing")
	}
	stored, err := h.Photos.Store(ctx, request.ID, clientID, file)
	return UploadPhoto200JSONResponse(stored), err
}

func readFormParts(form *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err != nil {
			return nil, err
		}
		if parts[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, err
		}
	}
}

func (h *Handlers) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	content, err := h.readPhoto(ctx, photo.Key{DeliveryID: request.ID, PhotoID: request.PhotoID}, photo.VariantFull)
	return GetPhoto200ImageJpegResponse{
		Body:    bytes.NewReader(content),
		Headers: GetPhoto200ResponseHeaders{CacheControl: photoCacheControl},
	}, err
}

func (h *Handlers) GetPhotoThumbnail(
	ctx context.Context, request GetPhotoThumbnailRequestObject,
) (GetPhotoThumbnailResponseObject, error) {
	content, err := h.readPhoto(ctx, photo.Key{DeliveryID: request.ID, PhotoID: request.PhotoID}, photo.VariantThumbnail)
	return GetPhotoThumbnail200ImageJpegResponse{
		Body:    bytes.NewReader(content),
		Headers: GetPhotoThumbnail200ResponseHeaders{CacheControl: photoCacheControl},
	}, err
}

func (h *Handlers) readPhoto(ctx context.Context, key photo.Key, variant photo.Variant) ([]byte, error) {
	if _, err := h.Deliveries.Find(ctx, getPrincipal(ctx), key.DeliveryID); err != nil {
		return nil, err
	}
	return h.Photos.ReadVariant(key, variant)
}
