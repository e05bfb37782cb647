// Package validation checks HTTP requests and socket frames against the contract's schemas.
package validation

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	maxJSONDepth = 16
	// The years of a date-time are bounded so that it has an RFC 3339 form in every time zone.
	minDateTimeYear = 1000
	maxDateTimeYear = 9000
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.VisitAsRequest(),
	openapi3.DisableSchemaErrorDetails(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
		"date-time": openapi3.NewCallbackValidator(validateDateTime),
	}),
}

// NormalizeQuery returns rawQuery without its empty parameters, after checking it against parameters.
func NormalizeQuery(ctx context.Context, rawQuery string, parameters openapi3.Parameters) (string, error) {
	if text, err := url.QueryUnescape(rawQuery); err != nil || !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return "", newInvalidRequestError("query string is not percent-encoded UTF-8 without U+0000")
	}
	query, err := url.ParseQuery(rawQuery)
	if err != nil {
		return "", newInvalidRequestError("query string is malformed: %v", err)
	}
	maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
	normalized := query.Encode()
	return normalized, validateQuery(ctx, normalized, parameters)
}

func validateQuery(ctx context.Context, query string, parameters openapi3.Parameters) error {
	for _, parameter := range parameters {
		if parameter.Value.In != openapi3.ParameterInQuery {
			continue
		}
		input := &openapi3filter.RequestValidationInput{
			Request: &http.Request{URL: &url.URL{RawQuery: query}},
			Options: &openapi3filter.Options{SchemaValidationOptions: schemaOptions},
		}
		if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
			return newInvalidRequestError("%v", err).WithField(parameter.Value.Name)
		}
	}
	return nil
}

// ValidateJSON checks body against schema, and returns the decoded value. A null member counts as omitted.
func ValidateJSON(body []byte, schema *openapi3.Schema) (any, error) {
	value, err := parseJSON(body)
	if err != nil {
		return nil, err
	}
	deleteNullMembers(value)
	return value, validateValue(value, schema)
}

// ValidatePatchJSON is ValidateJSON for a partial update. There a null could mean "keep" or "remove", so it is
// refused unless schema allows it.
func ValidatePatchJSON(body []byte, schema *openapi3.Schema) (any, error) {
	value, err := parseJSON(body)
	if err != nil {
		return nil, err
	}
	return value, validateValue(value, schema)
}

func parseJSON(body []byte) (any, error) {
	if err := ValidateJSONText(body); err != nil {
		return nil, err
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, newInvalidRequestError("body is not JSON: %v", err)
	}
	return value, nil
}

func deleteNullMembers(value any) {
	switch container := value.(type) {
	case []any:
		for _, item := range container {
			deleteNullMembers(item)
		}
	case map[string]any:
		for name, member := range container {
			if member == nil {
				delete(container, name)
			}
			deleteNullMembers(member)
		}
	}
}

func validateValue(value any, schema *openapi3.Schema) error {
	if err := schema.VisitJSON(value, schemaOptions...); err != nil {
		return describeSchemaError(err)
	}
	return nil
}

// ValidateJSONText refuses deep nesting before the parser allocates for it, and text that PostgreSQL cannot store.
func ValidateJSONText(body []byte) error {
	if !utf8.Valid(body) {
		return newInvalidRequestError("body is not UTF-8")
	}
	depth, isInString := 0, false
	for index := 0; index < len(body); index++ {
		switch character := body[index]; {
		case character == '"':
			isInString = !isInString
		case character == '\\':
			if bytes.HasPrefix(body[index:], []byte(`\u0000`)) {
				return newInvalidRequestError("body has U+0000 at offset %d", index)
			}
			index++
		case isInString:
		case character == '{' || character == '[':
			if depth++; depth > maxJSONDepth {
				return newInvalidRequestError("body is nested deeper than %d levels", maxJSONDepth)
			}
		case character == '}' || character == ']':
			depth--
		}
	}
	return nil
}

func validateDateTime(text string) error {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return err
	}
	if year := parsed.Year(); year < minDateTimeYear || year > maxDateTimeYear {
		return fmt.Errorf("year is %d; expected %d to %d", year, minDateTimeYear, maxDateTimeYear)
	}
	return nil
}

func describeSchemaError(err error) error {
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return newInvalidRequestError("body is invalid: %v", err)
	}
	pointer := "/" + strings.Join(schemaErr.JSONPointer(), "/")
	return apperror.NewInvalidField(pointer, "is invalid: %s", schemaErr.Reason)
}

func newInvalidRequestError(format string, args ...any) *apperror.Error {
	return apperror.New(apitypes.ErrorCodeInvalidRequest, format, args...)
}
