const { TestEnvironment } = require("jest-environment-node");
const { WebSocket } = require("ws");

const { requireTypeScript } = require("./require-typescript");

/** Runs one server, with an empty database, for the duration of a test file. */
module.exports = class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer } = requireTypeScript("../test-server.ts");
    this.server = await startTestServer();
    this.global.testServer = this.server;
    this.global.WebSocket = WebSocket;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
