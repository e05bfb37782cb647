package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// The errors that database/sql and pgx return when a connection is lost or a context ends during a query.
var interruptionErrors = []error{
	context.Canceled, context.DeadlineExceeded, driver.ErrBadConn, io.EOF, io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed, sql.ErrConnDone, sql.ErrTxDone,
}

// IsUniqueViolation reports whether err violates the unique constraint or index named constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == pgerrcode.UniqueViolation && pgErr.ConstraintName == constraintName
}

// IsUnavailable reports whether err is an outage, overload or timeout, after which a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgErr.Code) || pgerrcode.IsInsufficientResources(pgErr.Code) ||
			pgerrcode.IsOperatorIntervention(pgErr.Code) || pgerrcode.IsTransactionRollback(pgErr.Code)
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return slices.ContainsFunc(interruptionErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsUnstorableValue reports whether PostgreSQL refused a parameter as invalid text or a time out of range.
func IsUnstorableValue(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgErr.Code == pgerrcode.CharacterNotInRepertoire || pgErr.Code == pgerrcode.UntranslatableCharacter ||
		pgErr.Code == pgerrcode.DatetimeFieldOverflow)
}
