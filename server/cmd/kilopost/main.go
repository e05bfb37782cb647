// Command kilopost runs the Kilopost server and its administrative tasks.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	_ "time/tzdata" // Reports name IANA time zones, also on hosts without a time zone database.

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"kilopost/server/internal/application"
	"kilopost/server/internal/config"
)

func main() {
	if err := newRootCommand().Run(context.Background(), os.Args); err != nil {
		fmt.Fprintln(os.Stderr, "kilopost:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:        "kilopost",
		Usage:       "the server of the Kilopost app and desk",
		Description: "Settings are environment variables. DATABASE_URL, REDIS_URL and JWT_SECRET are required.",
		Commands: []*cli.Command{
			{Name: "serve", Usage: "Serve the API and the desk", Action: withApplication(runServer)},
			{
				Name:   "migrate",
				Usage:  "Apply the pending database migrations, as the other commands do first",
				Action: withApplication(func(context.Context, *cli.Command, *application.Application) error { return nil }),
			},
			{
				Name:  "create-operator",
				Usage: "Create a dispatcher's account, reading the password from standard input",
				Flags: []cli.Flag{
					&cli.StringFlag{Name: "email", Usage: "sign-in address", Required: true},
					&cli.StringFlag{Name: "name", Usage: "display name", Required: true},
				},
				Action: withApplication(createOperator),
			},
		},
	}
}

// withApplication loads the settings and migrates the database before action, and closes the database after it.
func withApplication(action func(context.Context, *cli.Command, *application.Application) error) cli.ActionFunc {
	return func(ctx context.Context, command *cli.Command) (err error) {
		settings, err := config.Load(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		logHandler := slog.NewJSONHandler(command.Root().ErrWriter, &slog.HandlerOptions{Level: settings.LogLevel})
		slog.SetDefault(slog.New(logHandler))

		app, err := application.New(settings, clockwork.NewRealClock(), slog.Default())
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, app.Close()) }()
		if err := app.Migrate(ctx); err != nil {
			return err
		}
		return action(ctx, command, app)
	}
}
