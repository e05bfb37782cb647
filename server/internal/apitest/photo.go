package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
)

// EncodeJPEG returns a black JPEG image.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

// EncodePhotoForm returns the multipart body of an upload.
func EncodePhotoForm(t testing.TB, clientID uuid.UUID, file []byte) RawBody {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("clientId", clientID.String()))
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return RawBody{ContentType: form.FormDataContentType(), Content: &body}
}

// UploadPhoto sends file to the delivery's photo route.
func (c *Client) UploadPhoto(t testing.TB, deliveryID, clientID uuid.UUID, file []byte) Response {
	t.Helper()
	return c.Post(t, "/deliveries/"+deliveryID.String()+"/photos", EncodePhotoForm(t, clientID, file))
}

// MustUploadPhoto uploads a small photo to the delivery.
func (c *Client) MustUploadPhoto(t testing.TB, deliveryID uuid.UUID) apitypes.Photo {
	t.Helper()
	return Decode[apitypes.Photo](t, c.UploadPhoto(t, deliveryID, uuid.New(), EncodeJPEG(t, 64, 48)))
}
