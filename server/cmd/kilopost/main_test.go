package main

import (
	"context"
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/database/databasetest"
)

func setEnvironment(t *testing.T) {
	t.Helper()
	for name, value := range map[string]string{
		"DATABASE_URL":    databasetest.CreateEmpty(t),
		"REDIS_URL":       apitest.GetRedisURL(),
		"JWT_SECRET":      strings.Repeat("x", 32),
		"HTTP_ADDRESS":    "127.0.0.1:0",
		"METRICS_ADDRESS": "127.0.0.1:0",
		"PHOTO_DIRECTORY": t.TempDir(),
		"DESK_DIRECTORY":  "",
		"LOG_LEVEL":       "info",
	} {
		t.Setenv(name, value)
	}
}

func runCommand(ctx context.Context, input string, output io.Writer, args ...string) error {
	command := newRootCommand()
	command.Reader, command.Writer, command.ErrWriter = strings.NewReader(input), output, output
	return command.Run(ctx, append([]string{"kilopost"}, args...))
}

func runCreateOperator(t *testing.T, input string) error {
	t.Helper()
	return runCommand(t.Context(), input, io.Discard, "create-operator", "--email", "olga@example.com", "--name", "Olga")
}

// startServeCommand runs until the test ends, and returns the URL of the address that settingName configures.
func startServeCommand(t *testing.T, settingName string) string {
	t.Helper()
	var log apitest.LogRecorder
	result := make(chan error, 1)
	go func() { result <- runCommand(t.Context(), "", &log, "serve") }()
	t.Cleanup(func() { assert.NoError(t, <-result) })

	pattern := regexp.MustCompile(`"setting":"` + settingName + `","address":"(.+?)"`)
	require.Eventually(t, func() bool { return pattern.MatchString(log.String()) }, apitest.WaitTimeout, apitest.PollInterval)
	return "http://" + pattern.FindStringSubmatch(log.String())[1]
}

func fetchText(t *testing.T, method, url, body string) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(content)
}

func TestOperatorCreatedFromAWindowsTextFileCanLogIn(t *testing.T) {
	setEnvironment(t)
	require.NoError(t, runCreateOperator(t, "\uFEFFa long password\r\n"))

	response := fetchText(t, http.MethodPost, startServeCommand(t, "HTTP_ADDRESS")+"/auth/desk/login",
		`{"email": "olga@example.com", "password": "a long password"}`)

	assert.Contains(t, response, `"role":"operator"`)
}

func TestCreateOperatorRefusesAnEmptyPassword(t *testing.T) {
	setEnvironment(t)

	assert.ErrorContains(t, runCreateOperator(t, ""), "password has 0 characters; the minimum is 8")
}

func TestMetricsAreServedOnTheirOwnAddress(t *testing.T) {
	setEnvironment(t)

	metrics := fetchText(t, http.MethodGet, startServeCommand(t, "METRICS_ADDRESS")+"/metrics", "")

	assert.Contains(t, metrics, "kilopost_open_sockets 0")
}

func TestServeStopsAndNamesAnUnusableSetting(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":      "",
		"DATABASE_URL":    "not a URL",
		"HTTP_ADDRESS":    "127.0.0.1:99999",
		"DESK_DIRECTORY":  t.TempDir(),
		"PHOTO_DIRECTORY": "main.go",
	} {
		t.Run(name, func(t *testing.T) {
			setEnvironment(t)
			t.Setenv(name, value)

			assert.ErrorContains(t, runCommand(t.Context(), "", io.Discard, "serve"), name)
		})
	}
}
