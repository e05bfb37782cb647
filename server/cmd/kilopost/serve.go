package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os/signal"
	"syscall"

	"github.com/urfave/cli/v3"
	"golang.org/x/sync/errgroup"

	"kilopost/server/internal/application"
)

func runServer(ctx context.Context, _ *cli.Command, app *application.Application) error {
	ctx, stop := signal.NotifyContext(ctx, syscall.SIGINT, syscall.SIGTERM)
	defer stop()

	settings := app.Handlers.Config
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return listenAndServe(ctx, "HTTP_ADDRESS", settings.HTTPAddress, app.Serve) })
	if settings.MetricsAddress != "" {
		group.Go(func() error { return listenAndServe(ctx, "METRICS_ADDRESS", settings.MetricsAddress, app.ServeMetrics) })
	}
	app.RunPeriodicJobs(ctx)
	return group.Wait()
}

func listenAndServe(
	ctx context.Context, settingName, address string, serve func(context.Context, net.Listener) error,
) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("open %s: %w", settingName, err)
	}
	slog.Info("listening", "setting", settingName, "address", listener.Addr().String())
	return serve(ctx, listener)
}
