package job_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/config"
	"kilopost/server/internal/mail"
)

func TestRegistrationSendsAWelcomeInTheDriversLanguage(t *testing.T) {
	t.Parallel()
	inbox := apitest.NewSMTPServer(t)

	driver := apitest.NewServer(t, inbox.Configure).MustCreateDriver(t, func(request *apitypes.RegisterRequest) {
		request.Language = new(apitypes.LanguageUk)
	})

	assert.Equal(t, "Вітаємо в Kilopost", inbox.WaitForMail(t, driver.User.Email, "").Subject)
}

func TestFailedTaskIsRetried(t *testing.T) {
	t.Parallel()
	inbox := apitest.NewSMTPServer(t)
	inbox.RejectNextRecipient(451)
	server := apitest.NewServer(t, inbox.Configure)

	driver := server.MustCreateDriver(t)

	inbox.WaitForMail(t, driver.User.Email, "Welcome")
	assert.Contains(t, server.Log.String(), "mail task failed")
}

func TestServerStartedWithoutRedisSendsItsMailWhenRedisReturns(t *testing.T) {
	t.Parallel()
	inbox := apitest.NewSMTPServer(t)
	var redis *apitest.Proxy
	server := apitest.NewServer(t, inbox.Configure, func(settings *config.Config) {
		redis = apitest.NewProxy(t, settings.RedisURL, "6379")
		redis.StartOutage()
		settings.RedisURL = redis.URL
	})
	driver := server.MustCreateDriver(t)
	hasDispatchFailed := func() bool { return strings.Contains(server.Log.String(), "mail dispatch failed") }
	require.Eventually(t, hasDispatchFailed, apitest.WaitTimeout, apitest.PollInterval)

	redis.EndOutage()
	server.Clock.Advance(mail.RedispatchInterval)

	inbox.WaitForMail(t, driver.User.Email, "Welcome")
}

func TestOnlyReplicasShareAQueue(t *testing.T) {
	t.Parallel()
	getQueueName := func(server *apitest.Server) string {
		name, err := server.Mail.GetQueueName(t.Context())
		require.NoError(t, err)
		return name
	}
	server := apitest.NewServer(t)

	assert.Equal(t, getQueueName(server), getQueueName(server.NewReplica(t)))
	assert.NotEqual(t, getQueueName(server), getQueueName(apitest.NewServer(t)))
}
