import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildChecklistItem } from "@/tests/fixtures/api-fixtures";
import { joinFakeDelivery } from "@/tests/fixtures/fake-api-trip";
import { renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { findButton, goBack, takePhoto, tapButton } from "@/tests/fixtures/user-actions";

silenceWarnings();

async function renderChecklist(): Promise<TestPhone> {
  const { phone } = await joinFakeDelivery({
    checklist: [
      buildChecklistItem({ label: "Tyres" }),
      buildChecklistItem({ label: "Seal", requiresPhoto: true }),
    ],
  });
  await renderApp(phone);
  return phone;
}

it("says above the disabled Start button how many items are left", async () => {
  await renderChecklist();

  await userEvent.press(screen.getByRole("checkbox", { name: "Tyres" }));

  expect(await screen.findByText("1 item left before you can start")).toBeOnTheScreen();
});

it("shows a failed save and leaves the item unchecked", async () => {
  const phone = await renderChecklist();
  phone.device.storage.isFull = true;

  await userEvent.press(screen.getByRole("checkbox", { name: "Tyres" }));

  expect(await screen.findByText(/^Not saved. Free some storage/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Tyres" })).not.toBeChecked();
});

it("leaves the delivery on Back after a confirmation", async () => {
  await renderChecklist();

  await goBack();
  await tapButton("Leave delivery");

  expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
});

describe("camera", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await renderChecklist();
    await tapButton("Take photo: Seal");
  });

  it("turns the torch on", async () => {
    await tapButton("Turn the torch on");

    expect(screen.getByTestId("camera")).toHaveProp("isTorchOn", true);
  });

  it("returns from the review to the viewfinder on Retake", async () => {
    await tapButton("Take the photo");

    await tapButton("Retake");

    expect(await findButton("Take the photo")).toBeEnabled();
  });

  it("keeps the picture for another attempt when its save fails", async () => {
    phone.device.storage.isFull = true;
    await takePhoto();
    await screen.findByRole("alert");
    phone.device.storage.isFull = false;

    await tapButton("Use photo");

    expect(await screen.findByRole("checkbox", { name: /Seal/, checked: true })).toBeOnTheScreen();
  });

  it("accepts a library photo when the camera permission is denied", async () => {
    fireEvent(screen.getByTestId("camera"), "unavailable", "permission_denied");
    expect(await findButton("Take the photo")).toBeDisabled();

    await tapButton("Choose from library");
    await tapButton("Use photo");

    expect(await screen.findByRole("checkbox", { name: /Seal/, checked: true })).toBeOnTheScreen();
  });

  it("closes when the system asks its modal to close", () => {
    fireEvent(screen.getByTestId("modal"), "requestClose");

    expect(screen.queryByTestId("camera")).not.toBeOnTheScreen();
  });
});
