package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/config"
)

func loadWithOverrides(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://localhost/kilopost",
		"REDIS_URL":    "redis://localhost:6379",
		"JWT_SECRET":   strings.Repeat("x", 32),
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestErrorNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesAnInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"ALLOWED_ORIGINS":    "*",
		"DATABASE_POOL_SIZE": "many",
		"JWT_SECRET":         strings.Repeat("x", 31),
		"LOG_LEVEL":          "verbose",
		"MAIL_FROM":          "Kilopost",
		"MAP_ORIGINS":        "https://tiles.example/streets",
		"MAP_STYLE_URL":      "style.json",
		"PASSWORD_HASH_COST": "99",
		"PUBLIC_URL":         "https://example.com/kilopost",
		"REDIS_URL":          "localhost:6379",
		"SMTP_URL":           "mail.example.com",
		"TRUSTED_PROXIES":    "10.0.0.1,proxy",
		"WEATHER_URL":        "ftp://example.com",
	} {
		_, err := loadWithOverrides(map[string]string{"SMTP_URL": "smtp://localhost", name: value})

		assert.ErrorContains(t, err, name)
	}
}

func TestErrorOmitsThePasswordOfAnInvalidURL(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{"SMTP_URL": "smtp://user:top%secret@example.com"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}

func TestSpacesAndTrailingSlashesAreIgnored(t *testing.T) {
	settings, err := loadWithOverrides(map[string]string{
		"PUBLIC_URL":      "https://kilopost.example/",
		"ALLOWED_ORIGINS": "https://a.example/, http://localhost:5173,",
		"TRUSTED_PROXIES": "10.0.0.0/8, ::1",
	})

	require.NoError(t, err)
	assert.Equal(t, "https://kilopost.example", settings.PublicURL)
	assert.Equal(t, []string{"https://a.example", "http://localhost:5173"}, settings.AllowedOrigins)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, settings.TrustedProxies)
}

func TestMapOriginCanHaveAWildcardSubdomain(t *testing.T) {
	settings, err := loadWithOverrides(map[string]string{"MAP_ORIGINS": "https://*.tiles.example/"})

	require.NoError(t, err)
	assert.Equal(t, []string{"https://*.tiles.example"}, settings.MapOrigins)
}

func TestPublicURLAndSenderDefaultToTheListeningAddress(t *testing.T) {
	settings, err := loadWithOverrides(map[string]string{"HTTP_ADDRESS": ":9000"})

	require.NoError(t, err)
	assert.Equal(t, "http://localhost:9000", settings.PublicURL)
	assert.Equal(t, "Kilopost <kilopost@localhost>", settings.MailFrom)
}
