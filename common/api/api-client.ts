import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import { ApiError, ConnectionError } from "./api-error";
import type { ErrorDetails } from "./generated";
import { type Client, createClient } from "./generated/client";

/** Pass it as `client` to each generated operation. */
export type ApiClient = Client;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Called after the server has refused the current token. */
  refreshAccessToken(): Promise<string>;
}

interface ApiClientOptions {
  baseUrl: string;
  timeoutMs: number;
  /** Omitted for a client that calls only public routes. */
  tokenSource?: AccessTokenSource;
  /** The HTTP transport; axios' default when omitted. */
  adapter?: AxiosAdapter;
  onServerTime?: (serverTimeMs: number) => void;
}

export const API_MARKER_HEADER = "kilopost-api";
/** An app suspended during a request would otherwise read an old Date header as a clock offset. */
const MAX_SERVER_TIME_ROUND_TRIP_MS = 30_000;

/** The client's operations reject with an ApiError or a ConnectionError. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const transport = options.adapter ?? axios.getAdapter(axios.defaults.adapter);
  const client = createClient({
    baseURL: options.baseUrl,
    timeout: options.timeoutMs,
    throwOnError: true,
    validateStatus: null,
    adapter: sendWithAccessToken,
  });
  client.instance.interceptors.response.use(rejectErrorResponse);
  return client;

  async function sendWithAccessToken(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { tokenSource } = options;
    if (!tokenSource) return sendRequest(request);

    request.headers.setAuthorization(`Bearer ${await tokenSource.getAccessToken()}`);
    const response = await sendRequest(request);
    if (response.status !== 401) return response;

    request.headers.setAuthorization(`Bearer ${await tokenSource.refreshAccessToken()}`);
    return sendRequest(request);
  }

  async function sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const sentAtMs = Date.now();
    const response = await transport(request).catch((cause: unknown) => {
      throw new ConnectionError(`${request.method} ${request.url}: no response`, { cause });
    });
    if (!response.headers[API_MARKER_HEADER]) {
      throw new ConnectionError(
        `${request.method} ${request.url}: response with status ${response.status} lacks the ${API_MARKER_HEADER} header`,
      );
    }
    if (response.headers.date && Date.now() - sentAtMs < MAX_SERVER_TIME_ROUND_TRIP_MS) {
      options.onServerTime?.(Date.parse(response.headers.date));
    }
    return response;
  }
}

async function rejectErrorResponse(response: AxiosResponse): Promise<AxiosResponse> {
  if (response.status < 400) return response;
  const isFileRequest = response.config.responseType === "blob" || response.config.responseType === "text";
  const details: ErrorDetails = isFileRequest ? await new Response(response.data).json() : response.data;
  throw new ApiError(details);
}
