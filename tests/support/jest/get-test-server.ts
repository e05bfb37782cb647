import type { TestServer } from "../test-server";

declare const testServer: TestServer;

/** The server that server-environment.js started for the current test file. */
export function getTestServer(): TestServer {
  return testServer;
}
