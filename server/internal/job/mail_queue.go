package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"kilopost/server/internal/mail"
)

const (
	sendMailTaskType = "mail:send"
	mailPollInterval = 500 * time.Millisecond
	// mailConcurrency is low, because each transfer holds a database connection.
	mailConcurrency = 2
	mailTaskTimeout = time.Minute
	retryDelayStep  = 2 * time.Second
	maxRetryDelay   = 5 * time.Minute
	// maxRetryCount outlasts the lifetime of every message, whose expiry ends the task.
	maxRetryCount = 2000
)

// MailQueue turns the outbox's rows into asynq tasks and processes them.
type MailQueue struct {
	queueName string
	outbox    *mail.Outbox
	sender    *mail.Sender
	redis     asynq.RedisConnOpt
	logger    *slog.Logger
}

// NewMailQueue returns a queue on the Redis server at redisURL, which need not be reachable yet.
func NewMailQueue(
	ctx context.Context, redisURL string, outbox *mail.Outbox, sender *mail.Sender, logger *slog.Logger,
) (*MailQueue, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	queueName, err := outbox.GetQueueName(ctx)
	if err != nil {
		return nil, err
	}
	return &MailQueue{queueName: queueName, outbox: outbox, sender: sender, redis: redis, logger: logger}, nil
}

// Run dispatches and sends mail until ctx ends.
func (q *MailQueue) Run(ctx context.Context) error {
	worker := asynq.NewServer(q.redis, asynq.Config{
		Concurrency:              mailConcurrency,
		Queues:                   map[string]int{q.queueName: 1},
		TaskCheckInterval:        mailPollInterval,
		DelayedTaskCheckInterval: mailPollInterval,
		RetryDelayFunc:           calculateRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(q.logFailure),
		Logger:                   asynqLogger{q.logger.With("component", "asynq")},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := worker.Start(asynq.HandlerFunc(q.processTask)); err != nil {
		return fmt.Errorf("start mail worker: %w", err)
	}
	defer worker.Shutdown()

	client := asynq.NewClient(q.redis)
	for ticks := time.Tick(mailPollInterval); ; {
		select {
		case <-ctx.Done():
			return client.Close()
		case <-ticks:
			if err := q.dispatchDueMail(ctx, client); err != nil && ctx.Err() == nil {
				q.logger.Error("mail dispatch failed", "error", err)
			}
		}
	}
}

func (q *MailQueue) dispatchDueMail(ctx context.Context, client *asynq.Client) error {
	mailIDs, err := q.outbox.ClaimDue(ctx)
	if err != nil {
		return err
	}
	for _, mailID := range mailIDs {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(sendMailTaskType, mailID[:]), asynq.TaskID(mailID.String()),
			asynq.Queue(q.queueName), asynq.MaxRetry(maxRetryCount), asynq.Timeout(mailTaskTimeout))
		// An ID conflict means that Redis still has the task.
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue task for mail %s: %w", mailID, err)
		}
	}
	return nil
}

func (q *MailQueue) processTask(ctx context.Context, task *asynq.Task) error {
	mailID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse mail ID: %w: %w", err, asynq.SkipRetry)
	}
	return q.sender.Send(ctx, mailID)
}

func (q *MailQueue) logFailure(_ context.Context, _ *asynq.Task, err error) {
	q.logger.Error("mail task failed", "error", err)
}

func calculateRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Duration(retryCount+1)*retryDelayStep, maxRetryDelay)
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { panic(fmt.Sprint(args...)) }
