import { screen, userEvent } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import type { MapProps } from "@/lib/device/map";
import type { NotificationTarget } from "@/lib/device/notifications";
import { buildAlert, buildChecklistItem, buildDelivery, buildMessage } from "@/tests/fixtures/api-fixtures";
import { signInToFakeApi, startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { FakeMap } from "@/tests/fixtures/fake-components";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { fillField, openTab, selectOption, tapButton } from "@/tests/fixtures/user-actions";

const ALERT = buildAlert();

silenceWarnings();

async function startTripWithAlertAndMessage(): Promise<TestPhone> {
  const { phone, push } = await startFakeTrip();
  push.emitEvent({ event: "message:new", message: buildMessage({ text: "Use gate 4" }) });
  await phone.flushPromises();
  push.emitEvent({ event: "alert:new", alert: ALERT });
  await phone.flushPromises();
  return phone;
}

describe("tap counts", () => {
  it("starts tracking with the code, the checklist and three more taps", async () => {
    const { phone, api } = await signInToFakeApi();
    api.addDelivery(buildDelivery({ code: "WAW7K4M9", checklist: [buildChecklistItem()] }));
    await renderApp(phone);

    await fillField("Delivery code", "WAW7K4M9");
    await tapButton("Join");
    await userEvent.press(await screen.findByRole("checkbox"));
    await tapButton("Start");
    await tapButton("Start delivery");

    expect(await screen.findByLabelText("Status: In transit")).toBeOnTheScreen();
    expect(phone.device.location.isRunning).toBe(true);
  });

  it("changes the status with three taps", async () => {
    await renderApp((await startFakeTrip()).phone);

    await tapButton("Change status");
    await selectOption("Stopped");
    await tapButton("Confirm: Stopped");

    expect(await screen.findByLabelText("Status: Stopped")).toBeOnTheScreen();
  });
});

describe("notification taps", () => {
  it.each<{ target: NotificationTarget; expectedText: string }>([
    { target: { subject: "alert", alertClientId: ALERT.clientId }, expectedText: "Made this change" },
    { target: { subject: "chat" }, expectedText: "Use gate 4" },
    { target: { subject: "break" }, expectedText: "45 min" },
  ])("opens the $target.subject from a cold start", async ({ target, expectedText }) => {
    const phone = await startTripWithAlertAndMessage();
    jest.spyOn(phone.device.notifications, "onTap").mockImplementation((listener) => {
      listener(target);
      return () => undefined;
    });

    void phone.restartApp();
    await renderApp(phone);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("closes an open sheet", async () => {
    const phone = await startTripWithAlertAndMessage();
    await renderApp(phone);
    await tapButton(/^Nothing sent yet/);

    await applyChange(() => phone.device.notifications.tapNotification({ target: { subject: "chat" } }));

    expect(screen.queryByTestId("modal", { includeHiddenElements: true })).toBeNull();
  });

  it("opens the chat while another screen covers the tabs", async () => {
    const phone = await startTripWithAlertAndMessage();
    await renderApp(phone);
    await tapButton("Change status");

    await applyChange(() => phone.device.notifications.tapNotification({ target: { subject: "chat" } }));

    expect(await screen.findByText("Use gate 4")).toBeOnTheScreen();
  });
});

it.each(["Chat", "Alerts"])("does not re-render the %s list for new fixes", async (tab) => {
  const phone = await startTripWithAlertAndMessage();
  const renderList = jest.spyOn(FlatList.prototype, "render");
  await renderApp(phone);
  await openTab(tab);
  await applyChange(() => phone.driveTo(500));
  expect(renderList).toHaveBeenCalled();
  const earlierFixCount = phone.health.queuedFixCount;
  renderList.mockClear();

  await applyChange(() => phone.driveTo(5_000));

  expect(phone.health.queuedFixCount).toBeGreaterThan(earlierFixCount);
  expect(renderList).not.toHaveBeenCalled();
});

it("keeps tracking after a render error and recovers on Restart", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const { phone } = await startFakeTrip();
  const Map = jest.fn<ReturnType<typeof FakeMap>, [MapProps]>(() => {
    throw new Error("injected render error");
  });
  await renderApp(phone, { Map });
  expect(phone.device.location.isRunning).toBe(true);

  Map.mockImplementation(FakeMap);
  await tapButton("Restart");

  expect(await screen.findByLabelText("Status: In transit")).toBeOnTheScreen();
});

it("resumes the trip when unreadable storage loads on a retry", async () => {
  const { phone } = await startFakeTrip();
  phone.device.storage.isUnreadable = true;
  await phone.restartApp();
  await renderApp(phone);
  phone.device.storage.isUnreadable = false;

  await tapButton("Try again");

  expect(await screen.findByLabelText("Status: In transit")).toBeOnTheScreen();
});

describe("safe areas", () => {
  beforeEach(() => {
    jest.replaceProperty(initialWindowMetrics!, "insets", { top: 47, bottom: 34, left: 0, right: 0 });
  });

  it("pads a screen by the top and bottom insets", async () => {
    await renderApp((await signInToFakeApi()).phone);

    expect(screen.getByTestId("screen")).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });
  });

  it("leaves the bottom inset to the tab bar inside a tab", async () => {
    await renderApp((await startFakeTrip()).phone);

    await openTab("Alerts");

    expect(screen.getByTestId("screen")).toHaveStyle({ paddingTop: 47, paddingBottom: 0 });
    expect(screen.getByTestId("tab-bar")).toHaveStyle({ paddingBottom: 34 });
  });
});
