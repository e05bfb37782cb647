package httpapi

import "context"

func (h *Handlers) ListTrackingLinks(
	ctx context.Context, request ListTrackingLinksRequestObject,
) (ListTrackingLinksResponseObject, error) {
	row, err := h.Deliveries.Find(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	links, err := h.TrackingLinks.ListLinks(ctx, row)
	return ListTrackingLinks200JSONResponse{Items: links}, err
}

func (h *Handlers) CreateTrackingLink(
	ctx context.Context, request CreateTrackingLinkRequestObject,
) (CreateTrackingLinkResponseObject, error) {
	row, err := h.Deliveries.Find(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	link, err := h.TrackingLinks.CreateLink(ctx, row)
	return CreateTrackingLink201JSONResponse(link), err
}

func (h *Handlers) RevokeTrackingLink(
	ctx context.Context, request RevokeTrackingLinkRequestObject,
) (RevokeTrackingLinkResponseObject, error) {
	return RevokeTrackingLink204Response{}, h.TrackingLinks.RevokeLink(ctx, request.ID, request.LinkID)
}

func (h *Handlers) GetPublicTracking(
	ctx context.Context, request GetPublicTrackingRequestObject,
) (GetPublicTrackingResponseObject, error) {
	view, err := h.TrackingLinks.GetPublicView(ctx, request.Token)
	return GetPublicTracking200JSONResponse(view), err
}
