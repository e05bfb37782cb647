package apitest

import (
	"strings"
	"sync"
	"testing"
)

// LogRecorder collects a server's log, and prints it when the test fails.
type LogRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

func newLogRecorder(t testing.TB) *LogRecorder {
	t.Helper()
	recorder := &LogRecorder{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", recorder)
		}
	})
	return recorder
}

func (r *LogRecorder) Write(line []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.Write(line)
}

func (r *LogRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}
