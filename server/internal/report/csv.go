package report

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"golang.org/x/text/number"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/fleet"
)

const (
	// Without a byte order mark, Excel reads UTF-8 in the system's legacy encoding.
	byteOrderMark = "\uFEFF"
	// Spreadsheets of every locale read this layout as a date and time.
	spreadsheetTimeLayout = "2006-01-02 15:04"
)

var (
	// A spreadsheet that expects another separator starts a cell inside a field, hence the second alternative.
	formulaPattern = regexp.MustCompile(`(^\s*|[,;\t\r\n]"*)([=+\-@＝＋－＠])`)
	// A spreadsheet would read the code 001234 as 1234, 12E345 as a power of ten and 3/4 as a date.
	numberPattern = regexp.MustCompile(`^\d[\d.,:/eE-]*$`)
)

// ExportDeliveries returns the deliveries that match filter as CSV, in the order of the desk's list.
func (s *Service) ExportDeliveries(ctx context.Context, filter fleet.Filter, locale Locale) (File, error) {
	format := newFormatter(locale)
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	// Where the comma is the decimal separator, spreadsheets expect semicolons between fields.
	if locale.Language != apitypes.LanguageEn {
		writer.Comma = ';'
	}
	if err := writer.Write(format.buildCSVHeader()); err != nil {
		return File{}, fmt.Errorf("write CSV header: %w", err)
	}
	err := s.fleet.VisitDeliveries(ctx, filter, func(item apitypes.DeliveryListItem) error {
		return writer.Write(format.buildCSVRecord(item))
	})
	if err != nil {
		return File{}, fmt.Errorf("export deliveries: %w", err)
	}
	writer.Flush()
	date := s.clock.Now().In(locale.Location).Format(time.DateOnly)
	return File{Name: "kilopost-deliveries-" + date + ".csv", Content: buffer.Bytes()}, writer.Error()
}

func (f *formatter) buildCSVHeader() []string {
	zoneSuffix := " (" + f.Location.String() + ")"
	return []string{
		f.getLabel("field.code"),
		f.getLabel("field.title"),
		f.getLabel("field.status"),
		f.getLabel("field.vehicle"),
		f.getLabel("actor.driver"),
		f.getLabel("actor.operator"),
		f.getLabel("field.createdAt") + zoneSuffix,
		f.getLabel("field.startedAt") + zoneSuffix,
		f.getLabel("field.endedAt") + zoneSuffix,
		f.getLabel("field.distance") + " (" + f.getLabel("unit.km") + ")",
		f.getLabel("field.lateByMinutes"),
	}
}

func (f *formatter) buildCSVRecord(item apitypes.DeliveryListItem) []string {
	formatTime := func(instant time.Time) string { return instant.In(f.Location).Format(spreadsheetTimeLayout) }
	return []string{
		escapeSpreadsheetText(item.Code),
		escapeSpreadsheetText(item.Title),
		f.formatStatus(item.Status, item.CancelledAt),
		formatOptional(item.VehiclePlate, escapeSpreadsheetText),
		escapeSpreadsheetText(formatOptional(item.Driver, getDisplayName)),
		escapeSpreadsheetText(formatOptional(item.Operator, getDisplayName)),
		formatTime(item.CreatedAt),
		formatOptional(item.StartedAt, formatTime),
		formatOptional(item.EndedAt, formatTime),
		f.printer.Sprint(number.Decimal(item.DistanceKm, number.Scale(1), number.NoSeparator())),
		formatOptional(item.LateByMinutes, strconv.Itoa),
	}
}

// escapeSpreadsheetText puts an apostrophe before text that a spreadsheet would evaluate or convert.
func escapeSpreadsheetText(text string) string {
	if numberPattern.MatchString(text) {
		text = "'" + text
	}
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}
