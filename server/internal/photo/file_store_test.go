package photo

import (
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

func mustCreateFileStore(t *testing.T) fileStore {
	t.Helper()
	store := newFileStore(t.TempDir())
	require.NoError(t, os.Mkdir(store.temporaryDirectory, directoryMode))
	return store
}

func TestFullDiskIsAnErrorThatClientsRetry(t *testing.T) {
	details := apperror.ToDetails(classifyWriteError(Key{}, &fs.PathError{Op: "write", Err: syscall.ENOSPC}))

	assert.Equal(t, apitypes.ErrorCodeStorageFull, details.Code)
	assert.Equal(t, http.StatusInsufficientStorage, details.Status)
}

func TestFailedWriteLeavesNoTemporaryFile(t *testing.T) {
	store := mustCreateFileStore(t)
	require.NoError(t, os.MkdirAll(store.getPath(Key{}, VariantFull), directoryMode))

	require.Error(t, store.writeFiles(Key{}, map[Variant][]byte{VariantFull: {1}, VariantThumbnail: {2}}))

	entries, err := os.ReadDir(store.temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestOnlyStaleTemporaryFilesAreDeleted(t *testing.T) {
	store := mustCreateFileStore(t)
	path := filepath.Join(store.temporaryDirectory, "partial")
	require.NoError(t, os.WriteFile(path, nil, fileMode))

	require.NoError(t, store.deleteTemporaryFiles(time.Now().Add(-time.Hour)))
	assert.FileExists(t, path)
	require.NoError(t, store.deleteTemporaryFiles(time.Now().Add(time.Hour)))
	assert.NoFileExists(t, path)
}
