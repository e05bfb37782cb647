import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface HttpServer {
  url: string;
  stop(): Promise<void>;
}

/** Listens on a free port of the loopback interface. */
export async function startHttpServer(handleRequest: RequestListener): Promise<HttpServer> {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
