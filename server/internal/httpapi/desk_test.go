package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/config"
)

const deskIndexPage = "<!doctype html><title>Kilopost</title>"

func newDeskFileClient(t *testing.T) *apitest.Client {
	t.Helper()
	directory, content := t.TempDir(), []byte(strings.Repeat("content\n", 1000))
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"desk/index.html":         {Data: []byte(deskIndexPage)},
		"desk/assets/app-1a2b.js": {Data: content},
		"desk/base-map/0/0/0.pbf": {Data: content},
		"outside.txt":             {Data: content},
	}))
	return apitest.NewServer(t, func(settings *config.Config) {
		settings.DeskDirectory = filepath.Join(directory, "desk")
		settings.MapStyleURL = "https://maps.example/styles/streets.json?key=1"
		settings.MapOrigins = []string{"https://tiles.example"}
	}).NewAnonymousClient()
}

func TestRootRedirectsToTheDesk(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "/desk/", newDeskFileClient(t).Get(t, "/").Header.Get("Location"))
}

func TestEveryDeskViewGetsTheIndexPage(t *testing.T) {
	t.Parallel()
	client := newDeskFileClient(t)

	for _, path := range []string{"/desk", "/desk/", "/desk/invitation", "/desk/track/TOKEN", "/desk/deliveries/1/chat"} {
		response := client.Get(t, path)

		assert.Equal(t, http.StatusOK, response.Status, path)
		assert.Equal(t, deskIndexPage, string(response.Body), path)
	}
}

func TestDeskPageRestrictsOriginsAndReferrers(t *testing.T) {
	t.Parallel()

	header := newDeskFileClient(t).Get(t, "/desk/track/TOKEN").Header

	assert.Equal(t, "default-src 'self'; connect-src 'self' https://maps.example https://tiles.example; "+
		"img-src 'self' blob: data: https://maps.example https://tiles.example; worker-src 'self'; object-src 'none'; "+
		"base-uri 'none'; form-action 'self'; frame-ancestors 'none'", header.Get("Content-Security-Policy"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestPolicyOfACachedDeskFileNamesNoMapOrigin(t *testing.T) {
	t.Parallel()

	header := newDeskFileClient(t).Get(t, "/desk/assets/app-1a2b.js").Header

	assert.Equal(t, "default-src 'self'; connect-src http: https:", header.Get("Content-Security-Policy"))
}

func TestOnlyHashedDeskFilesAreImmutable(t *testing.T) {
	t.Parallel()
	client := newDeskFileClient(t)

	for path, expected := range map[string]string{
		"/desk/index.html":         "no-cache",
		"/desk/assets/app-1a2b.js": "public, max-age=31536000, immutable",
		"/desk/assets/missing.js":  "no-store",
		"/desk/base-map/0/0/0.pbf": "public, max-age=86400",
	} {
		assert.Equal(t, expected, client.Get(t, path).Header.Get("Cache-Control"), path)
	}
}

func TestDeskScriptsAndTilesAreCompressed(t *testing.T) {
	t.Parallel()
	client := newDeskFileClient(t)
	client.Header.Set("Accept-Encoding", "gzip")

	for _, path := range []string{"/desk/assets/app-1a2b.js", "/desk/base-map/0/0/0.pbf"} {
		assert.Equal(t, "gzip", client.Get(t, path).Header.Get("Content-Encoding"), path)
	}
}

func TestFileOutsideTheDeskDirectoryIsNotFound(t *testing.T) {
	t.Parallel()
	client := newDeskFileClient(t)

	for _, path := range []string{"/desk/../outside.txt", "/desk/%2e%2e%2foutside.txt"} {
		apitest.RequireError(t, client.Get(t, path), apitypes.ErrorCodeNotFound)
	}
}
