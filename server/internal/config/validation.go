package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"reflect"
	"slices"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const (
	minSecretBytes = 32
	// minPoolSize leaves a connection for requests while two messages are being sent.
	minPoolSize = 3
	maxPoolSize = 1000
)

// describeParseErrors replaces the Go field names in the library's errors with the settings' names.
func describeParseErrors(aggregate env.AggregateError) error {
	errs := slices.Clone(aggregate.Errors)
	for index, err := range errs {
		if parseErr, ok := errors.AsType[env.ParseError](err); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
			errs[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseErr.Err)
		}
	}
	return errors.Join(errs...)
}

func (c *Config) validate() error {
	errs := []error{
		validateRange("DATABASE_POOL_SIZE", c.DatabasePoolSize, minPoolSize, maxPoolSize),
		validateRange("PASSWORD_HASH_COST", c.PasswordHashCost, bcrypt.MinCost, bcrypt.MaxCost),
		validateURL("REDIS_URL", c.RedisURL, "redis", "rediss", "redis-sentinel"),
		validateURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		validateURL("WEATHER_URL", c.WeatherURL, "http", "https"),
		validateURL("MAP_STYLE_URL", c.MapStyleURL, "http", "https"),
		validateOrigin("PUBLIC_URL", c.PublicURL),
	}
	if len(c.JWTSecret) < minSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(c.JWTSecret), minSecretBytes))
	}
	if _, err := mail.ParseAddress(c.MailFrom); err != nil && c.SMTPURL != "" {
		errs = append(errs, fmt.Errorf("MAIL_FROM %q is not an address: %w", c.MailFrom, err))
	}
	for _, origin := range c.AllowedOrigins {
		errs = append(errs, validateOrigin("ALLOWED_ORIGINS", origin))
	}
	for _, origin := range c.MapOrigins {
		errs = append(errs, validateOrigin("MAP_ORIGINS", origin))
	}
	for _, proxy := range c.TrustedProxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or CIDR range", proxy))
		}
	}
	return errors.Join(errs...)
}

func validateRange(name string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return fmt.Errorf("%s is %d; expected %d to %d", name, value, minimum, maximum)
	}
	return nil
}

// validateURL accepts an empty value. Its error omits the value, which can hold a password.
func validateURL(name, value string, schemes ...string) error {
	parsed, err := url.Parse(value)
	if value != "" && (err != nil || parsed.Host == "" || !slices.Contains(schemes, parsed.Scheme)) {
		return fmt.Errorf("%s is not a URL with a host and a scheme in %v", name, schemes)
	}
	return nil
}

func validateOrigin(name, value string) error {
	if err := validateURL(name, value, "http", "https"); err != nil {
		return err
	}
	if GetOrigin(value) != value {
		return fmt.Errorf("%s value %q has more than a scheme, host and port", name, value)
	}
	return nil
}

// GetOrigin returns the scheme, host and port of rawURL, or "" when it has no host.
func GetOrigin(rawURL string) string {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Host == "" {
		return ""
	}
	return parsed.Scheme + "://" + parsed.Host
}
