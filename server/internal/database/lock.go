package database

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// This lock strength does not block inserts of rows that reference the locked one.
const rowLockStrength = "NO KEY UPDATE"

// WithRowLock makes a query lock the rows that it selects until tx ends.
func WithRowLock(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: rowLockStrength})
}

// WithNonBlockingRowLock is WithRowLock for a query that omits the rows which another transaction has locked.
func WithNonBlockingRowLock(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: rowLockStrength, Options: clause.LockingOptionsSkipLocked})
}
