package httpapi

import "context"

func (h *Handlers) ListMessages(
	ctx context.Context, request ListMessagesRequestObject,
) (ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getPrincipal(ctx), request.ID, request.Params)
	return ListMessages200JSONResponse(page), err
}

func (h *Handlers) SendMessage(
	ctx context.Context, request SendMessageRequestObject,
) (SendMessageResponseObject, error) {
	message, err := h.Chat.SendMessage(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return SendMessage200JSONResponse(message), err
}

func (h *Handlers) MarkMessagesRead(
	ctx context.Context, request MarkMessagesReadRequestObject,
) (MarkMessagesReadResponseObject, error) {
	return MarkMessagesRead204Response{}, h.Chat.MarkRead(ctx, getPrincipal(ctx), request.ID, request.Body.Sequence)
}
