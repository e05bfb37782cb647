import type { AccessTokenSource } from "./api-client";
import { ConnectionError, isFinalError, isUnauthorizedError } from "./api-error";
import type { SocketRoomRequest } from "./generated";
import {
  createSocketConnection,
  type SendSocketRequest,
  type SocketConnection,
  type SocketListeners,
} from "./socket-connection";

interface SocketClientOptions extends SocketListeners {
  /** The server's HTTP address. */
  baseUrl: string;
  tokenSource: AccessTokenSource;
  createWebSocket(url: string): WebSocket;
  /** Read at each connection, so that `since` is the caller's current cursor. */
  getRoomRequest(): SocketRoomRequest;
  /** `isConnected` is true from joining the room until the connection ends. */
  onConnectionChange(isConnected: boolean): void;
}

export interface SocketClient {
  /** Rejects with a ConnectionError while disconnected. */
  sendRequest: SendSocketRequest;
  /** Skips the current backoff delay, as when connectivity returns. */
  reconnectNow(): void;
  close(): void;
}

const RECONNECT_BASE_DELAY_MS = 1_000;
const RECONNECT_MAX_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 30_000;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Keeps a socket in one room until `close`, reconnecting with backoff. */
export function openSocketClient(options: SocketClientOptions): SocketClient {
  let connection: SocketConnection | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let pingTimer: ReturnType<typeof setInterval> | undefined;
  let failureCount = 0;
  let isInRoom = false;
  let isTokenRefused = false;
  let isClosed = false;

  function openConnection(): void {
    if (connection || isClosed) return;
    clearTimeout(reconnectTimer);
    const socket = options.createWebSocket(`${options.baseUrl.replace(/^http/, "ws")}/ws`);
    const opened = createSocketConnection(socket, {
      onEvent: options.onEvent,
      onRoomClosed: options.onRoomClosed,
      onOpen: () => void joinRoom(opened),
      onClose: handleClose,
    });
    connection = opened;
  }

  async function joinRoom(opened: SocketConnection): Promise<void> {
    const { tokenSource } = options;
    try {
      const token = await (isTokenRefused ? tokenSource.refreshAccessToken() : tokenSource.getAccessToken());
      isTokenRefused = false;
      await opened.sendRequest("handshake", { auth: { token } });
      await opened.sendRequest("room:join", options.getRoomRequest());
    } catch (error) {
      if (isUnauthorizedError(error)) isTokenRefused = true;
      opened.close();
      if (isFinalError(error)) options.onRoomClosed?.(error);
      return;
    }
    if (connection !== opened) return;
    failureCount = 0;
    isInRoom = true;
    // A mobile link can die without a close frame; an unanswered ping closes the connection.
    pingTimer = setInterval(() => opened.sendRequest("ping", {}).catch(opened.close), PING_INTERVAL_MS);
    options.onConnectionChange(true);
  }

  function handleClose(closeCode?: number): void {
    clearInterval(pingTimer);
    connection = undefined;
    isInRoom = false;
    if (closeCode === TOKEN_REFUSED_CLOSE_CODE) isTokenRefused = true;
    if (!isClosed) reconnectTimer = setTimeout(openConnection, calculateReconnectDelayMs(failureCount++));
    options.onConnectionChange(false);
  }

  openConnection();
  return {
    async sendRequest(event, data) {
      if (!connection || !isInRoom) throw new ConnectionError(`send ${event}: socket is not connected`);
      return connection.sendRequest(event, data);
    },
    reconnectNow: openConnection,
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      connection?.close();
    },
  };
}

/** The jitter spreads a fleet's reconnections after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(RECONNECT_BASE_DELAY_MS * 2 ** failureCount, RECONNECT_MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
