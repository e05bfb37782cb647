import { ApiError, ConnectionError } from "./api-error";
import type {
  DeliveryEvent,
  SocketAck,
  SocketHandshake,
  SocketMessageSend,
  SocketRoomClosed,
  SocketRoomRequest,
} from "./generated";

/** The `data` of each frame that a client can send. */
interface SocketRequests {
  handshake: SocketHandshake;
  "room:join": SocketRoomRequest;
  "room:leave": SocketRoomRequest;
  "message:send": SocketMessageSend;
  ping: Record<string, never>;
}

export type SendSocketRequest = <Event extends keyof SocketRequests>(
  event: Event,
  data: SocketRequests[Event],
) => Promise<SocketAck>;

export interface SocketListeners {
  onEvent(event: DeliveryEvent): void;
  onRoomClosed?(error: ApiError): void;
}

export interface SocketConnection {
  sendRequest: SendSocketRequest;
  close(): void;
}

interface ConnectionListeners extends SocketListeners {
  onOpen(): void;
  /** Called once, whichever side closed. `closeCode` is set when the server did. */
  onClose(closeCode?: number): void;
}

type ServerFrame =
  | { event: "ack"; ackId: number; data: SocketAck }
  | { event: "room:closed"; data: SocketRoomClosed }
  | { event: DeliveryEvent["event"]; data: DeliveryEvent };

interface PendingRequest {
  resolve(ack: SocketAck): void;
  reject(error: Error): void;
}

const RESPONSE_TIMEOUT_MS = 10_000;

/** Adds acknowledged requests to one WebSocket, and closes it when the server does not respond in time. */
export function createSocketConnection(socket: WebSocket, listeners: ConnectionListeners): SocketConnection {
  const pendingRequests = new Map<number, PendingRequest>();
  const openTimer = setTimeout(() => closeConnection(), RESPONSE_TIMEOUT_MS);
  let lastAckId = 0;
  let isClosed = false;

  socket.onopen = () => {
    clearTimeout(openTimer);
    listeners.onOpen();
  };
  socket.onmessage = (message) => handleFrame(JSON.parse(message.data));
  socket.onerror = () => closeConnection();
  socket.onclose = (event) => closeConnection(event.code);

  function handleFrame(frame: ServerFrame): void {
    if (frame.event === "ack") {
      const request = pendingRequests.get(frame.ackId);
      if (frame.data.error) request?.reject(new ApiError(frame.data.error));
      else request?.resolve(frame.data);
    } else if (frame.event === "room:closed") {
      listeners.onRoomClosed?.(new ApiError(frame.data.error));
    } else {
      listeners.onEvent(frame.data);
    }
  }

  function closeConnection(closeCode?: number): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(openTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.close();
    for (const [ackId, request] of pendingRequests) {
      request.reject(new ConnectionError(`socket closed before ack ${ackId}`));
    }
    listeners.onClose(closeCode);
  }

  const sendRequest: SendSocketRequest = async (event, data) => {
    if (isClosed) throw new ConnectionError(`send ${event}: socket is closed`);
    const ackId = ++lastAckId;
    const ackTimer = setTimeout(() => closeConnection(), RESPONSE_TIMEOUT_MS);
    try {
      return await new Promise<SocketAck>((resolve, reject) => {
        pendingRequests.set(ackId, { resolve, reject });
        socket.send(JSON.stringify({ event, data, ackId }));
      });
    } finally {
      clearTimeout(ackTimer);
      pendingRequests.delete(ackId);
    }
  };

  return { sendRequest, close: () => closeConnection() };
}
