package application

import (
	"log/slog"
	"time"

	"github.com/jackc/pgxlisten"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/arrival"
	"kilopost/server/internal/chat"
	"kilopost/server/internal/config"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/fleet"
	"kilopost/server/internal/httpapi"
	"kilopost/server/internal/job"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/photo"
	"kilopost/server/internal/planning"
	"kilopost/server/internal/problem"
	"kilopost/server/internal/realtime"
	"kilopost/server/internal/report"
	"kilopost/server/internal/tracking"
	"kilopost/server/internal/trackinglink"
	"kilopost/server/internal/weather"
)

// buildHandlers constructs every service. It opens no connection and writes no file.
func buildHandlers(
	settings config.Config, db *gorm.DB, clock clockwork.Clock, listener *pgxlisten.Listener, logger *slog.Logger,
) (*httpapi.Handlers, error) {
	h := &httpapi.Handlers{Config: settings, DB: db, Clock: clock}
	h.Mail = mail.NewOutbox(db, clock, settings.SMTPURL != "")
	h.Limiter = account.NewLimiter(db, clock)
	h.Photos = photo.NewService(db, clock, settings.PhotoDirectory)

	h.Deliveries = delivery.NewService(db, clock, h.Mail)
	h.Problems = problem.NewService(db, clock, h.Deliveries)
	h.Tracking = tracking.NewService(db, h.Deliveries, h.Problems)
	h.Chat = chat.NewService(db, h.Deliveries)

	h.Fleet = fleet.NewService(db, clock)
	h.Weather = weather.NewService(db, clock, settings.WeatherURL)
	h.Planning = planning.NewService(db)
	h.Arrivals = arrival.NewService(db, clock)
	h.TrackingLinks = trackinglink.NewService(db, clock, h.Arrivals, settings.PublicURL)
	h.Reports = report.NewService(db, clock, h.Fleet, h.Photos)

	var err error
	h.Accounts, err = account.NewService(account.Options{
		DB: db, Clock: clock, Listener: listener, Outbox: h.Mail, Limiter: h.Limiter,
		Secret: []byte(settings.JWTSecret), PublicURL: settings.PublicURL, PasswordHashCost: settings.PasswordHashCost,
	})
	if err != nil {
		return nil, err
	}
	h.Hub, err = realtime.NewHub(realtime.Options{
		Listener: listener, Clock: clock, Logger: logger, Accounts: h.Accounts, Deliveries: h.Deliveries, Chat: h.Chat,
		AllowedOrigins: append([]string{settings.PublicURL}, settings.AllowedOrigins...),
	})
	return h, err
}

func listPeriodicJobs(h *httpapi.Handlers) []job.Periodic {
	return []job.Periodic{
		{Name: "detect_problems", Interval: 15 * time.Second, Run: h.Problems.Detect},
		{Name: "add_points_ahead", Interval: 15 * time.Second, Run: h.Tracking.AddPointsAhead},
		{Name: "update_lateness", Interval: arrival.LatenessInterval, Run: h.Arrivals.UpdateLateness},
		{Name: "refresh_weather", Interval: weather.RefreshInterval, Run: h.Weather.RefreshActiveCells},
		{Name: "delete_expired_credentials", Interval: 15 * time.Minute, Run: h.Accounts.DeleteExpired},
		{Name: "delete_unreferenced_photos", Interval: time.Hour, Run: h.Photos.DeleteUnreferenced},
	}
}
