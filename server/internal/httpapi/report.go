package httpapi

import (
	"bytes"
	"cmp"
	"context"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/fleet"
	"kilopost/server/internal/report"
)

func (h *Handlers) GetTripReport(
	ctx context.Context, request GetTripReportRequestObject,
) (GetTripReportResponseObject, error) {
	row, err := h.Deliveries.Find(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	params := request.Params
	locale, err := h.resolveReportLocale(ctx, params.Language, params.TimeZone, params.Units)
	if err != nil {
		return nil, err
	}
	file, err := h.Reports.RenderTripReport(ctx, row, locale)
	return GetTripReport200ApplicationPdfResponse{
		Body:    bytes.NewReader(file.Content),
		Headers: GetTripReport200ResponseHeaders{ContentDisposition: formatAttachment(file)},
	}, err
}

func (h *Handlers) ExportTrack(
	ctx context.Context, request ExportTrackRequestObject,
) (ExportTrackResponseObject, error) {
	row, err := h.Deliveries.Find(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	file, err := h.Reports.ExportTrack(ctx, row)
	return ExportTrack200ApplicationGpxXMLResponse{
		Body:    bytes.NewReader(file.Content),
		Headers: ExportTrack200ResponseHeaders{ContentDisposition: formatAttachment(file)},
	}, err
}

func (h *Handlers) ExportDeliveries(
	ctx context.Context, request ExportDeliveriesRequestObject,
) (ExportDeliveriesResponseObject, error) {
	params := request.Params
	locale, err := h.resolveReportLocale(ctx, params.Language, params.TimeZone, nil)
	if err != nil {
		return nil, err
	}
	filter := fleet.Filter{Query: params.Query, Status: params.Status, View: params.View}
	file, err := h.Reports.ExportDeliveries(ctx, filter, locale)
	return ExportDeliveries200TextCsvResponse{
		Body:    bytes.NewReader(file.Content),
		Headers: ExportDeliveries200ResponseHeaders{ContentDisposition: formatAttachment(file)},
	}, err
}

// resolveReportLocale defaults to the caller's language, UTC and kilometers.
func (h *Handlers) resolveReportLocale(
	ctx context.Context, language *apitypes.Language, timeZone *string, units *apitypes.Units,
) (report.Locale, error) {
	if language == nil {
		user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
		if err != nil {
			return report.Locale{}, err
		}
		language = &user.Language
	}
	location, err := report.ParseTimeZone(timeZone)
	return report.Locale{Language: *language, Location: location, Units: *cmp.Or(units, new(apitypes.UnitsKm))}, err
}

func formatAttachment(file report.File) string {
	return `attachment; filename="` + file.Name + `"`
}
