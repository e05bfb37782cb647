import { addEventListener, clearInitialURL, getLinkingURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import { emitAppState } from "@/tests/support/jest/app-state";

import { linkService } from "./links";

jest.mock("expo-linking");

const JOIN_LINK = "kilopost://join/WAW7K4M9";
const listener = jest.fn();
let pendingUrl: string | null;

beforeEach(() => {
  pendingUrl = null;
  jest.mocked(getLinkingURL).mockImplementation(() => pendingUrl);
  jest.mocked(clearInitialURL).mockImplementation(() => (pendingUrl = null));
});

it("hands coordinates to the platform's map app", async () => {
  await linkService.openMapApp({ name: "Depot (A&B)", lat: 52.36, lon: -3.5 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "maps://?daddr=52.360000,-3.500000&dirflg=d",
      android: "geo:52.360000,-3.500000?q=52.360000,-3.500000(Depot%20A%26B)",
    }),
  );
});

it.each([
  ["+49 (0) 30 23125-100", "tel:+493023125100"],
  ["(030) 23125/100", "tel:03023125100"],
])("dials %s as %s", async (phone, expectedUrl) => {
  await linkService.openDialer(phone);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

it("reports the link that launched the app once", () => {
  pendingUrl = JOIN_LINK;

  linkService.onIncomingLink(listener);
  emitAppState("active");

  expect(listener.mock.calls).toEqual([[JOIN_LINK]]);
});

it("reports a link that arrives while the app is open", () => {
  linkService.onIncomingLink(listener);

  jest.mocked(addEventListener).mock.lastCall![1]({ url: JOIN_LINK });

  expect(listener.mock.calls).toEqual([[JOIN_LINK]]);
});

it("reports a link that opens a new activity in a running process", () => {
  linkService.onIncomingLink(listener);

  pendingUrl = JOIN_LINK;
  emitAppState("active");

  expect(listener.mock.calls).toEqual([[JOIN_LINK]]);
});
