package database

import "github.com/jackc/pgx/v5/pgtype"

// ToArray binds values as one PostgreSQL array parameter. GORM expands a plain slice into a parameter per element,
// which makes a different statement for each length.
func ToArray[Value any](values []Value) *pgtype.FlatArray[Value] {
	return new(pgtype.FlatArray[Value](values))
}

// ToColumn binds one value of each row as an array parameter, for a statement that reads the rows with unnest.
func ToColumn[Row, Value any](rows []Row, getValue func(Row) Value) *pgtype.FlatArray[Value] {
	values := make([]Value, len(rows))
	for index, row := range rows {
		values[index] = getValue(row)
	}
	return ToArray(values)
}
