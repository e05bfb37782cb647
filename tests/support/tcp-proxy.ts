import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

export interface TcpProxy {
  url: string;
  /** The payload of all connections so far, in both directions. */
  countTransferredBytes(): number;
  stop(): Promise<void>;
}

/** Forwards each connection to the address that `getTargetUrl` returns at that moment, or closes it for null. */
export async function startTcpProxy(getTargetUrl: () => string | null): Promise<TcpProxy> {
  const clientSockets: Socket[] = [];
  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetUrl = getTargetUrl();
    if (targetUrl === null) return void clientSocket.destroy();
    const { hostname, port } = new URL(targetUrl);
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    clientSockets.push(clientSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSocket.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    countTransferredBytes: () =>
      clientSockets.reduce((byteCount, socket) => byteCount + socket.bytesRead + socket.bytesWritten, 0),
    async stop() {
      for (const socket of clientSockets) socket.destroy();
      await once(server.close(), "close");
    },
  };
}
