package apperror_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/api"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

func TestEveryContractCodeHasAnErrorStatus(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for _, code := range contract.Components.Schemas["ErrorCode"].Value.Enum {
		details := apperror.ToDetails(apperror.New(apitypes.ErrorCode(fmt.Sprint(code)), "detail"))

		assert.GreaterOrEqual(t, details.Status, http.StatusBadRequest, "code %s", code)
	}
}

func TestWrappedErrorsAreClassified(t *testing.T) {
	for err, expectedCode := range map[error]apitypes.ErrorCode{
		apperror.New(apitypes.ErrorCodeCodeInUse, "detail"):       apitypes.ErrorCodeCodeInUse,
		context.DeadlineExceeded:                                  apitypes.ErrorCodeServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.AdminShutdown}:            apitypes.ErrorCodeServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.DeadlockDetected}:         apitypes.ErrorCodeServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.CharacterNotInRepertoire}: apitypes.ErrorCodeInvalidRequest,
		&pgconn.PgError{Code: pgerrcode.DivisionByZero}:           apitypes.ErrorCodeInternalError,
	} {
		assert.Equal(t, expectedCode, apperror.ToDetails(fmt.Errorf("operation: %w", err)).Code, err)
	}
}

func TestDetailsOmitTheUnderlyingError(t *testing.T) {
	cause := errors.New("open /var/lib/kilopost: permission denied")

	for _, err := range []error{cause, apperror.New(apitypes.ErrorCodeStorageFull, "detail").WithCause(cause)} {
		assert.NotContains(t, apperror.ToDetails(err).Detail, "/var/lib")
	}
}
