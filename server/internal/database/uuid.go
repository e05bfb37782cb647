package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidEncodePlan sends a uuid.UUID as its bytes. By default, pgx formats it as text and parses that again.
type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func planUUIDEncoding(value any) (plan pgtype.WrappedEncodePlanNextSetter, nextValue any, isUUID bool) {
	id, isUUID := value.(uuid.UUID)
	if !isUUID {
		return nil, nil, false
	}
	return &uuidEncodePlan{}, pgtype.UUID{Bytes: id, Valid: true}, true
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) {
	p.next = next
}

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	id, isUUID := value.(uuid.UUID)
	return p.next.Encode(pgtype.UUID{Bytes: id, Valid: isUUID}, buffer)
}
