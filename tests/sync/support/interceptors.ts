import type { ErrorCode } from "@/common/api";
import type { RequestInterceptor } from "@/dev/network-fake";
import { createLocalError } from "@/lib/runtime/local-error";

export const respondAsCaptivePortal: RequestInterceptor = async (request) => ({
  status: 200,
  statusText: "OK",
  headers: { "content-type": "text/html", date: "Thu, 01 Jan 1970 00:00:00 GMT" },
  data: "<html><body>Accept the terms to go online</body></html>",
  config: request,
});

export const dropResponse: RequestInterceptor = async (request, forwardRequest) => {
  await forwardRequest();
  throw new Error(`${request.method} ${request.url}: the response was dropped`);
};

export function respondWithError(status: number, code: ErrorCode): RequestInterceptor {
  const { details } = createLocalError(code, "injected by the test", status);
  return async (config) => ({
    status,
    statusText: "",
    headers: { "kilopost-api": "1" },
    data: details,
    config,
  });
}

/** Applies `interceptor` to the requests whose URL contains `path`, and forwards the others. */
export function interceptPath(path: string, interceptor: RequestInterceptor): RequestInterceptor {
  return (request, forwardRequest) =>
    request.url?.includes(path) ? interceptor(request, forwardRequest) : forwardRequest();
}
