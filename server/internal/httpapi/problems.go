package httpapi

import "context"

func (h *Handlers) ListProblems(
	ctx context.Context, request ListProblemsRequestObject,
) (ListProblemsResponseObject, error) {
	page, err := h.Problems.List(ctx, request.Params)
	return ListProblems200JSONResponse(page), err
}

func (h *Handlers) AcknowledgeProblem(
	ctx context.Context, request AcknowledgeProblemRequestObject,
) (AcknowledgeProblemResponseObject, error) {
	acknowledged, err := h.Problems.Acknowledge(ctx, getPrincipal(ctx), request.ID)
	return AcknowledgeProblem200JSONResponse(acknowledged), err
}

func (h *Handlers) ReportLocationAccess(
	ctx context.Context, request ReportLocationAccessRequestObject,
) (ReportLocationAccessResponseObject, error) {
	return ReportLocationAccess204Response{}, h.Problems.ReportLocationAccess(ctx, getPrincipal(ctx), request.ID, *request.Body)
}
