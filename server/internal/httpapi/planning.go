package httpapi

import (
	"context"

	"kilopost/server/internal/planning"
)

func (h *Handlers) PreviewRoute(
	_ context.Context, request PreviewRouteRequestObject,
) (PreviewRouteResponseObject, error) {
	preview, err := planning.PreviewRoute(request.Body.RouteLine)
	return PreviewRoute200JSONResponse(preview), err
}

func (h *Handlers) ListChecklistTemplates(
	ctx context.Context, _ ListChecklistTemplatesRequestObject,
) (ListChecklistTemplatesResponseObject, error) {
	templates, err := h.Planning.ListChecklistTemplates(ctx)
	return ListChecklistTemplates200JSONResponse{Items: templates}, err
}

func (h *Handlers) CreateChecklistTemplate(
	ctx context.Context, request CreateChecklistTemplateRequestObject,
) (CreateChecklistTemplateResponseObject, error) {
	template, err := h.Planning.SaveChecklistTemplate(ctx, *request.Body)
	return CreateChecklistTemplate201JSONResponse(template), err
}

func (h *Handlers) DeleteChecklistTemplate(
	ctx context.Context, request DeleteChecklistTemplateRequestObject,
) (DeleteChecklistTemplateResponseObject, error) {
	return DeleteChecklistTemplate204Response{}, h.Planning.DeleteChecklistTemplate(ctx, request.ID)
}

func (h *Handlers) ListSavedLocations(
	ctx context.Context, _ ListSavedLocationsRequestObject,
) (ListSavedLocationsResponseObject, error) {
	locations, err := h.Planning.ListSavedLocations(ctx)
	return ListSavedLocations200JSONResponse{Items: locations}, err
}

func (h *Handlers) CreateSavedLocation(
	ctx context.Context, request CreateSavedLocationRequestObject,
) (CreateSavedLocationResponseObject, error) {
	location, err := h.Planning.SaveLocation(ctx, *request.Body)
	return CreateSavedLocation201JSONResponse(location), err
}

func (h *Handlers) DeleteSavedLocation(
	ctx context.Context, request DeleteSavedLocationRequestObject,
) (DeleteSavedLocationResponseObject, error) {
	return DeleteSavedLocation204Response{}, h.Planning.DeleteSavedLocation(ctx, request.ID)
}
