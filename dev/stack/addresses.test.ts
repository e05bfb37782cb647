import { checkPortsAreFree, createAddresses } from "./addresses";
import { startHttpServer } from "./http-server";
import { parseSettings } from "./settings";

it("gives a phone the server's address on NETWORK_HOST", () => {
  const addresses = createAddresses(parseSettings({ NETWORK_HOST: "laptop.test", SERVER_PORT: "9000" }));

  expect(addresses.phoneServerUrl).toBe("http://laptop.test:9000");
});

it("names the variable of a port that is in use", async () => {
  const otherService = await startHttpServer((_request, response) => response.end());

  const check = checkPortsAreFree({ desk: Number(new URL(otherService.url).port) });

  await expect(check.finally(otherService.stop)).rejects.toThrow("set DESK_PORT in .env");
});
