import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { releaseDelivery } from "@/common/api";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import { openTab, tapButton } from "@/tests/fixtures/user-actions";
import { prepareTrip } from "@/tests/sync/support/test-trip";

import { renderTrip } from "./render-trip";

silenceWarnings();

it("explains a refused status change and shows its note", async () => {
  const { phone, desk } = await renderTrip();
  phone.device.network.setOnline(false);
  await phone.services.delivery.changeStatus({ to: "PROBLEM", note: "Flat tyre" });
  await desk.setStatus("DELAYED");

  await applyChange(() => phone.device.network.setOnline(true));

  expect(await screen.findByText("Status “Problem” not set")).toBeOnTheScreen();
  expect(screen.getByText("Flat tyre")).toBeOnTheScreen();
});

it("explains a released code before it returns to Code entry", async () => {
  const { desk } = await renderTrip();

  await applyChange(() => releaseDelivery(desk.request));
  expect(await screen.findByText("Delivery handed over")).toBeOnTheScreen();
  await tapButton("OK");

  expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
});

it.each([
  { origin: "Summary", buttonNames: [] },
  { origin: "Past deliveries", buttonNames: ["Done", "Settings", "Past deliveries"] },
])("shares the trip report from $origin", async ({ buttonNames }) => {
  const { phone, desk } = await renderTrip();
  await applyChange(() => desk.setStatus("UNLOADED"));
  for (const name of buttonNames) await tapButton(name);

  await tapButton("Share trip report");

  await waitFor(() => expect(phone.device.files.shared).toMatchObject([{ mimeType: "application/pdf" }]));
});

it("loads older messages when the driver scrolls to the top of the chat", async () => {
  const { phone, desk } = await prepareTrip();
  for (let index = 0; index < 120; index += 1) await desk.sendMessage({ text: `Message ${index}` });
  await phone.startDelivery(desk.delivery.code);
  await renderApp(phone);
  await openTab("Chat");
  const list = await screen.findByTestId("message-list");
  const firstPageLength = list.props.data.length;

  fireEvent(list, "endReached");

  await waitFor(() => expect(list.props.data.length).toBeGreaterThan(firstPageLength));
});
