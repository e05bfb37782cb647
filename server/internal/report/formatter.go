package report

import (
	"embed"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/i18n"
)

const kmPerMile = 1.609344

//go:embed locales/*.json
var localeFiles embed.FS

var catalog = i18n.MustLoadCatalog(localeFiles)

var dateLayouts = map[apitypes.Language]string{
	apitypes.LanguageEn: "2 Jan 2006",
	apitypes.LanguageDe: "02.01.2006",
	apitypes.LanguagePl: "02.01.2006",
	apitypes.LanguageEs: "02/01/2006",
	apitypes.LanguageUk: "02.01.2006",
}

// formatter renders text and values for a Locale.
type formatter struct {
	Locale
	i18n.Translator

	languageTag language.Tag
	printer     *message.Printer
}

func newFormatter(locale Locale) *formatter {
	tag := language.Make(string(locale.Language))
	return &formatter{
		Locale:      locale,
		Translator:  catalog.NewTranslator(locale.Language),
		languageTag: tag,
		printer:     message.NewPrinter(tag),
	}
}

func (f *formatter) getLabel(messageID string) string {
	return f.Translate(messageID, nil)
}

func (f *formatter) formatStatus(status apitypes.DeliveryStatus, cancelledAt *time.Time) string {
	if cancelledAt != nil {
		return f.getLabel("status.cancelled")
	}
	return f.getLabel("status." + string(status))
}

func (f *formatter) formatDate(instant time.Time) string {
	return instant.In(f.Location).Format(dateLayouts[f.Language])
}

// formatTime includes the zone abbreviation, without which an hour repeats at the end of summer time.
func (f *formatter) formatTime(instant time.Time) string {
	return instant.In(f.Location).Format("15:04 MST")
}

func (f *formatter) formatDateTime(instant time.Time) string {
	return f.formatDate(instant) + ", " + f.formatTime(instant)
}

// formatInterval drops the seconds of both times, so that it equals the difference of the printed times.
func (f *formatter) formatInterval(start, end time.Time) string {
	return f.formatMinutes(int(end.Truncate(time.Minute).Sub(start.Truncate(time.Minute)).Minutes()))
}

func (f *formatter) formatMinutes(minuteCount int) string {
	params := i18n.Params{"Hours": minuteCount / 60, "Minutes": max(minuteCount, 0) % 60}
	switch {
	case minuteCount < 60:
		return f.Translate("duration.minutes", params)
	case minuteCount%60 == 0:
		return f.Translate("duration.hours", params)
	default:
		return f.Translate("duration.hoursMinutes", params)
	}
}

func (f *formatter) getKmPerUnit() float64 {
	if f.Units == apitypes.UnitsMi {
		return kmPerMile
	}
	return 1
}

func (f *formatter) formatDistance(distanceKm float64) string {
	value := number.Decimal(distanceKm/f.getKmPerUnit(), number.MaxFractionDigits(1))
	return f.printer.Sprint(value) + " " + f.getLabel("unit."+string(f.Units))
}

// formatOptional returns an empty string for nil.
func formatOptional[T any](value *T, format func(T) string) string {
	if value == nil {
		return ""
	}
	return format(*value)
}

func getDisplayName(contact apitypes.Contact) string {
	return contact.DisplayName
}
