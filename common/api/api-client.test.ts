import type { InternalAxiosRequestConfig } from "axios";

import { createApiClient } from "./api-client";
import { ApiError, ConnectionError, isFinalError } from "./api-error";
import { getProfile, getTripReport } from "./generated";

const API_HEADERS = { "kilopost-api": "1", date: "Sat, 09 Jan 2027 12:00:00 GMT" };
const PROFILE_RESPONSE = { status: 200, headers: API_HEADERS, data: '{"displayName":"Driver"}' };

function createErrorResponse(status: number, code: string) {
  return { status, headers: API_HEADERS, data: JSON.stringify({ status, code }) };
}

function createTestContext(...responses: (object | Error)[]) {
  const authorizationHeaders: unknown[] = [];
  const adapter = jest.fn();
  adapter.mockImplementation(async (config: InternalAxiosRequestConfig) => {
    authorizationHeaders.push(config.headers.Authorization);
    const response = responses.shift();
    if (response instanceof Error) throw response;
    return { ...response, config };
  });
  const onServerTime = jest.fn();
  const tokenSource = { getAccessToken: async () => "first", refreshAccessToken: async () => "second" };
  const client = createApiClient({
    baseUrl: "http://127.0.0.1",
    timeoutMs: 1_000,
    adapter,
    tokenSource,
    onServerTime,
  });
  return { client, authorizationHeaders, onServerTime };
}

it("repeats a request with a refreshed token after a 401", async () => {
  const { client, authorizationHeaders } = createTestContext(
    createErrorResponse(401, "unauthorized"),
    PROFILE_RESPONSE,
  );

  await getProfile({ client });

  expect(authorizationHeaders).toEqual(["Bearer first", "Bearer second"]);
});

it("refreshes only once for one request", async () => {
  const unauthorized = createErrorResponse(401, "unauthorized");
  const { client } = createTestContext(unauthorized, unauthorized, PROFILE_RESPONSE);

  await expect(getProfile({ client })).rejects.toMatchObject({ details: { code: "unauthorized" } });
});

it.each([200, 401, 403, 502])("treats a captive portal's %i response as no connection", async (status) => {
  const { client } = createTestContext({ status, headers: {}, data: "<html>Accept the terms</html>" });

  await expect(getProfile({ client })).rejects.toBeInstanceOf(ConnectionError);
});

it("treats a transport failure as no connection", async () => {
  const { client } = createTestContext(new Error("timeout of 1000ms exceeded"));

  await expect(getProfile({ client })).rejects.toBeInstanceOf(ConnectionError);
});

it("reports the server's time from the Date header", async () => {
  const { client, onServerTime } = createTestContext(PROFILE_RESPONSE);

  await getProfile({ client });

  expect(onServerTime).toHaveBeenCalledWith(Date.UTC(2027, 0, 9, 12));
});

it("ignores the Date header of a response that took minutes", async () => {
  const { client, onServerTime } = createTestContext(PROFILE_RESPONSE);
  const nowSpy = jest.spyOn(Date, "now").mockReturnValueOnce(0).mockReturnValue(300_000);

  await getProfile({ client });
  nowSpy.mockRestore();

  expect(onServerTime).not.toHaveBeenCalled();
});

it("reads the error code of a failed file download", async () => {
  const response = createErrorResponse(404, "not_found");
  const { client } = createTestContext({ ...response, data: new Blob([response.data]) });

  await expect(getTripReport({ client, path: { id: "1" } })).rejects.toMatchObject({
    details: { code: "not_found" },
  });
});

it.each([
  [400, true],
  [401, false],
  [404, true],
  [408, false],
  [409, true],
  [429, false],
  [500, false],
  [507, false],
])("classifies status %i as final: %s", (status, expected) => {
  const error = new ApiError({ type: "about:blank", title: "", detail: "", code: "invalid_request", status });

  expect(isFinalError(error)).toBe(expected);
});
