import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createNetworkService } from "./network";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const SERVER_URL = "https://kilopost.test";

it("probes the Kilopost server", () => {
  createNetworkService(SERVER_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/healthz`, useNativeReachability: false }),
  );
});

it.each([
  ["the server", new Headers({ "Kilopost-Api": "1" }), true],
  ["a captive portal", new Headers(), false],
])("tells whether a 200 from %s is the server's", async (_sender, headers, isReachable) => {
  createNetworkService(SERVER_URL);
  const { reachabilityTest } = jest.mocked(NetInfo.configure).mock.lastCall![0];

  expect(await reachabilityTest!(new Response(null, { headers }))).toBe(isReachable);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("maps %j to online = %s", (state, isOnline) => {
  const listener = jest.fn();
  createNetworkService(SERVER_URL).onConnectivityChange(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
