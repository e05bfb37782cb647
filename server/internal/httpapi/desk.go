package httpapi

import (
	"fmt"
	"os"
	"path"
	"path/filepath"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/static"

	"kilopost/server/internal/config"
)

const deskPath = "/desk/"

// deskFilePolicy applies to the map's worker, which fetches tiles. It depends on no setting, because a browser caches
// it with the worker's script for a year.
const deskFilePolicy = "default-src 'self'; connect-src http: https:"

// mountDesk serves the built desk from DESK_DIRECTORY, when that is set.
func mountDesk(app *fiber.App, settings config.Config) error {
	if settings.DeskDirectory == "" {
		return nil
	}
	indexPage, err := os.ReadFile(filepath.Join(settings.DeskDirectory, "index.html"))
	if err != nil {
		return fmt.Errorf("DESK_DIRECTORY does not hold a built desk: %w", err)
	}
	pagePolicy := buildPagePolicy(settings)

	sendPageOrContinue := func(c fiber.Ctx) error {
		// A customer's page has its token in the path.
		c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
		c.Set(fiber.HeaderXRobotsTag, "noindex")
		if extension := path.Ext(c.Path()); extension != "" && extension != ".html" {
			c.Set(fiber.HeaderContentSecurityPolicy, deskFilePolicy)
			return c.Next()
		}
		// Any other path is a view, which the desk's own router resolves.
		c.Set(fiber.HeaderContentSecurityPolicy, pagePolicy)
		c.Set(fiber.HeaderCacheControl, "no-cache")
		return c.Type("html").Send(indexPage)
	}
	sendFile := static.New(settings.DeskDirectory, static.Config{ModifyResponse: setFileCacheControl})

	app.Get("/", func(c fiber.Ctx) error { return c.Redirect().To(deskPath) })
	app.Get(deskPath+"*", sendPageOrContinue, sendFile)
	return nil
}

func setFileCacheControl(c fiber.Ctx) error {
	// The name of each file in assets/ includes a hash of its content.
	if strings.HasPrefix(c.Path(), deskPath+"assets/") {
		c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	} else {
		c.Set(fiber.HeaderCacheControl, "public, max-age=86400")
	}
	return nil
}

// buildPagePolicy allows the desk's own origin, and map data from MAP_STYLE_URL's origin and MAP_ORIGINS.
// Photos are blob: URLs and MapLibre's controls use data: images.
func buildPagePolicy(settings config.Config) string {
	mapOrigins := config.GetOrigin(settings.MapStyleURL) + " " + strings.Join(settings.MapOrigins, " ")
	return strings.Join([]string{
		"default-src 'self'",
		strings.TrimSpace("connect-src 'self' " + mapOrigins),
		strings.TrimSpace("img-src 'self' blob: data: " + mapOrigins),
		"worker-src 'self'",
		"object-src 'none'",
		"base-uri 'none'",
		"form-action 'self'",
		"frame-ancestors 'none'",
	}, "; ")
}
