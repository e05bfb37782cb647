import { Agent, type Dispatcher, FormData } from "undici";
import NodeWebSocket from "ws";

import type { DeliveryEvent, Photo, Session } from "@/common/api";
import { ApiError } from "@/common/api/api-error";
import { openSocketClient, type SocketClient } from "@/common/api/socket-client";
import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";

export interface RoomSocket extends SocketClient {
  isConnected(): boolean;
}

/** All clients share one pool, as they do behind a TLS proxy. */
const dispatcher = new Agent({ connections: 256 });

/** Uses undici's callbacks, because axios or a response stream would take much of the processor under load. */
function dispatchRequest(options: Dispatcher.DispatchOptions): Promise<{ statusCode: number; body: Buffer }> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let statusCode = 0;
    dispatcher.dispatch(options, {
      onConnect: () => undefined,
      onHeaders(receivedStatusCode) {
        statusCode = receivedStatusCode;
        return true;
      },
      onData(chunk) {
        chunks.push(chunk);
        return true;
      },
      onComplete: () => resolve({ statusCode, body: Buffer.concat(chunks) }),
      onError: reject,
    });
  });
}

/** One user of the API. */
export class LoadClient {
  constructor(
    readonly serverUrl: string,
    readonly accessToken = "",
  ) {}

  /** The body stays compressed, as it is on the wire. */
  getBytes(path: string): Promise<Buffer> {
    return this.sendRequest({ method: "GET", path }, { "accept-encoding": "gzip, deflate, br, zstd" });
  }

  async getJson<Result>(path: string): Promise<Result> {
    return JSON.parse(String(await this.sendRequest({ method: "GET", path })));
  }

  /** A Buffer is taken to be JSON that is already encoded. */
  async postJson<Result>(path: string, value: object): Promise<Result> {
    const body = Buffer.isBuffer(value) ? value : JSON.stringify(value);
    const response = await this.sendRequest(
      { method: "POST", path, body },
      { "content-type": "application/json" },
    );
    return JSON.parse(String(response));
  }

  async uploadPhoto(deliveryId: string, clientId: string, file: Blob): Promise<Photo> {
    const body = new FormData();
    body.set("clientId", clientId);
    body.set("file", file);
    return JSON.parse(
      String(await this.sendRequest({ method: "POST", path: `/deliveries/${deliveryId}/photos`, body })),
    );
  }

  /** Rejects with an ApiError when the server refuses the request. */
  async sendRequest(
    options: Dispatcher.DispatchOptions,
    headers: Record<string, string> = {},
  ): Promise<Buffer> {
    const { statusCode, body } = await dispatchRequest({
      ...options,
      origin: this.serverUrl,
      headers: { authorization: `Bearer ${this.accessToken}`, ...headers },
    });
    if (statusCode >= 400) throw new ApiError(JSON.parse(String(body)));
    return body;
  }

  /** Joins `room` with the socket client of app and desk, which reconnects by itself. */
  openSocket(room: string, onEvent: (event: DeliveryEvent) => void): RoomSocket {
    const getAccessToken = async (): Promise<string> => this.accessToken;
    let lastSequence = 0;
    let isConnected = false;
    const socket = openSocketClient({
      baseUrl: this.serverUrl,
      tokenSource: { getAccessToken, refreshAccessToken: getAccessToken },
      createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
      getRoomRequest: () => ({ room, since: lastSequence }),
      onConnectionChange: (isNowConnected) => (isConnected = isNowConnected),
      onEvent(event) {
        lastSequence = event.sequence;
        onEvent(event);
      },
    });
    return { ...socket, isConnected: () => isConnected };
  }
}

export async function signInOperator(serverUrl: string): Promise<LoadClient> {
  const { email, password } = OPERATOR_ACCOUNT;
  const session = await new LoadClient(serverUrl).postJson<Session>("/auth/login", { email, password });
  return new LoadClient(serverUrl, session.accessToken);
}
