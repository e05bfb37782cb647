package httpapi

import "context"

func (h *Handlers) SendFixes(ctx context.Context, request SendFixesRequestObject) (SendFixesResponseObject, error) {
	result, err := h.Tracking.StoreBatch(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return SendFixes200JSONResponse(result), err
}

func (h *Handlers) ListFixes(ctx context.Context, request ListFixesRequestObject) (ListFixesResponseObject, error) {
	page, err := h.Tracking.ListFixes(ctx, getPrincipal(ctx), request.ID, request.Params.Cursor)
	return ListFixes200JSONResponse(page), err
}

func (h *Handlers) GetTrack(ctx context.Context, request GetTrackRequestObject) (GetTrackResponseObject, error) {
	track, err := h.Tracking.GetTrack(ctx, getPrincipal(ctx), request.ID, request.Params.Cursor)
	return GetTrack200JSONResponse(track), err
}
