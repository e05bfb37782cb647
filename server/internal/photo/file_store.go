package photo

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"time"

	"github.com/google/renameio/v2"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// fileStore keeps each delivery's photos in a subdirectory of root.
type fileStore struct {
	root string
	// temporaryDirectory holds files until they are complete. It is inside root, so that a rename is atomic.
	temporaryDirectory string
}

func newFileStore(root string) fileStore {
	return fileStore{root: root, temporaryDirectory: filepath.Join(root, "tmp")}
}

func (f fileStore) getPath(key Key, variant Variant) string {
	return filepath.Join(f.root, key.formatRelativePath(variant))
}

// writeFiles makes every variant durable. It renames none until all are written, so a full disk leaves no file.
func (f fileStore) writeFiles(key Key, files map[Variant][]byte) (err error) {
	deliveryDirectory := filepath.Dir(f.getPath(key, VariantFull))
	if err := os.MkdirAll(deliveryDirectory, directoryMode); err != nil {
		return err
	}
	var pendingFiles []*renameio.PendingFile
	for variant, content := range files {
		pending, createErr := renameio.NewPendingFile(f.getPath(key, variant),
			renameio.WithTempDir(f.temporaryDirectory), renameio.WithPermissions(fileMode))
		if createErr != nil {
			return createErr
		}
		defer func() { err = errors.Join(err, pending.Cleanup()) }()
		if _, err := pending.Write(content); err != nil {
			return err
		}
		pendingFiles = append(pendingFiles, pending)
	}
	for _, pending := range pendingFiles {
		if err := pending.CloseAtomicallyReplace(); err != nil {
			return err
		}
	}
	return errors.Join(syncDirectory(deliveryDirectory), syncDirectory(f.root))
}

// syncDirectory makes new directory entries survive a power failure.
func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func classifyWriteError(key Key, err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return apperror.New(apitypes.ErrorCodeStorageFull, "the photo directory has no free space").WithCause(err)
	}
	return fmt.Errorf("write photo %s: %w", key.PhotoID, err)
}

func (f fileStore) deleteFiles(key Key) error {
	return errors.Join(os.RemoveAll(f.getPath(key, VariantFull)), os.RemoveAll(f.getPath(key, VariantThumbnail)))
}

// deleteTemporaryFiles removes the files, last written before cutoff, that killed processes left.
func (f fileStore) deleteTemporaryFiles(cutoff time.Time) error {
	entries, err := os.ReadDir(f.temporaryDirectory)
	if err != nil {
		return fmt.Errorf("list temporary photo files: %w", err)
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.Remove(filepath.Join(f.temporaryDirectory, entry.Name()))
		}
		// A file that an upload has renamed since the listing no longer exists.
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete temporary photo file: %w", err)
		}
	}
	return nil
}
