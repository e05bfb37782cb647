// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/operations.md describes them.
type Config struct {
	DatabaseURL      string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE"    envDefault:"20"`
	RedisURL         string     `env:"REDIS_URL,notEmpty"`
	JWTSecret        string     `env:"JWT_SECRET,notEmpty"`
	PasswordHashCost int        `env:"PASSWORD_HASH_COST"    envDefault:"10"`
	HTTPAddress      string     `env:"HTTP_ADDRESS"          envDefault:":8080"`
	MetricsAddress   string     `env:"METRICS_ADDRESS"`
	PublicURL        string     `env:"PUBLIC_URL"`
	PhotoDirectory   string     `env:"PHOTO_DIRECTORY"       envDefault:"photos"`
	DeskDirectory    string     `env:"DESK_DIRECTORY"`
	SMTPURL          string     `env:"SMTP_URL"`
	MailFrom         string     `env:"MAIL_FROM"`
	WeatherURL       string     `env:"WEATHER_URL"`
	MapStyleURL      string     `env:"MAP_STYLE_URL"`
	MapOrigins       []string   `env:"MAP_ORIGINS"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	AllowedOrigins   []string   `env:"ALLOWED_ORIGINS"`
	LogLevel         slog.Level `env:"LOG_LEVEL"             envDefault:"info"`
}

// Load parses and validates environment. Its error names each missing or invalid setting.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return Config{}, describeParseErrors(aggregate)
	}
	if err != nil {
		return Config{}, fmt.Errorf("parse environment: %w", err)
	}
	config.normalize()
	if err := config.validate(); err != nil {
		return Config{}, err
	}
	return config, nil
}

// normalize removes list padding and trailing slashes, and fills the defaults that depend on other settings.
func (c *Config) normalize() {
	c.TrustedProxies = normalizeList(c.TrustedProxies)
	c.AllowedOrigins = normalizeList(c.AllowedOrigins)
	c.MapOrigins = normalizeList(c.MapOrigins)
	c.PublicURL = strings.TrimRight(c.PublicURL, "/")
	c.WeatherURL = strings.TrimRight(c.WeatherURL, "/")

	if _, port, err := net.SplitHostPort(c.HTTPAddress); err == nil && c.PublicURL == "" {
		c.PublicURL = "http://localhost:" + port
	}
	if publicURL, err := url.Parse(c.PublicURL); err == nil && c.MailFrom == "" {
		c.MailFrom = fmt.Sprintf("Kilopost <kilopost@%s>", publicURL.Hostname())
	}
}

func normalizeList(rawItems []string) []string {
	var items []string
	for _, rawItem := range rawItems {
		if item := strings.Trim(rawItem, " /"); item != "" {
			items = append(items, item)
		}
	}
	return items
}
