package application

import (
	"time"

	"github.com/jackc/pgxlisten"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/config"
	"kilopost/server/internal/httpapi"
	"kilopost/server/internal/job"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/photo"
)

// buildHandlers constructs every service. It opens no connection and writes no file.
func buildHandlers(
	settings config.Config, db *gorm.DB, clock clockwork.Clock, listener *pgxlisten.Listener,
) (*httpapi.Handlers, error) {
	h := &httpapi.Handlers{Config: settings, DB: db, Clock: clock}
	h.Mail = mail.NewOutbox(db, clock, settings.SMTPURL != "")
	h.Limiter = account.NewLimiter(db, clock)
	h.Photos = photo.NewService(db, clock, settings.PhotoDirectory)

	var err error
	h.Accounts, err = account.NewService(account.Options{
		DB: db, Clock: clock, Listener: listener, Outbox: h.Mail, Limiter: h.Limiter,
		Secret: []byte(settings.JWTSecret), PublicURL: settings.PublicURL, PasswordHashCost: settings.PasswordHashCost,
	})
	if err != nil {
		return nil, err
	}
	return h, nil
}

func listPeriodicJobs(h *httpapi.Handlers) []job.Periodic {
	return []job.Periodic{
		{Name: "delete_expired_credentials", Interval: 15 * time.Minute, Run: h.Accounts.DeleteExpired},
		{Name: "delete_unreferenced_photos", Interval: time.Hour, Run: h.Photos.DeleteUnreferenced},
	}
}
