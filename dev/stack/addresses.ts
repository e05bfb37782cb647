import { networkInterfaces } from "node:os";

import getPort from "get-port";

import type { Settings } from "./settings";

export interface Addresses {
  serverUrl: string;
  deskOrigin: string;
  previewUrl: string;
  /** The server and Metro, as a phone on the same network reaches them. */
  phoneServerUrl: string;
  phoneMetroUrl: string;
}

/** Container bridges and VPN tunnels have addresses that a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|tun|utun)/i;

function findNetworkHost(): string {
  const physicalAddresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? []);
  return (
    physicalAddresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost"
  );
}

export function createAddresses({ ports, networkHost }: Settings): Addresses {
  const host = networkHost ?? findNetworkHost();
  return {
    serverUrl: `http://127.0.0.1:${ports.server}`,
    deskOrigin: `http://localhost:${ports.desk}`,
    previewUrl: `http://localhost:${ports.preview}`,
    phoneServerUrl: `http://${host}:${ports.server}`,
    phoneMetroUrl: `http://${host}:${ports.metro}`,
  };
}

export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(
        `Port ${port} is in use. Stop the program that has it, or set ${name.toUpperCase()}_PORT in .env.`,
      );
    }
  }
}
