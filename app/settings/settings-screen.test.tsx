import { screen, userEvent } from "@testing-library/react-native";

import { signInToFakeApi, startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { fillField, findButton, openTab, selectOption, tapButton } from "@/tests/fixtures/user-actions";

silenceWarnings();

describe("during a delivery", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    ({ phone } = await startFakeTrip());
    await renderApp(phone);
    await openTab("Settings");
  });

  it("blocks sign-out and deletion, with the reason", async () => {
    expect(await findButton("Sign out")).toBeDisabled();
    expect(await findButton("Delete account")).toBeDisabled();
    expect(screen.getByText(/^Finish your delivery before/)).toBeOnTheScreen();
  });

  it("changes the language at once", async () => {
    await tapButton("Language");

    await selectOption("Polski");

    expect(await screen.findByRole("tab", { name: "Zadania" })).toBeOnTheScreen();
  });

  it("changes the units on Trip", async () => {
    await selectOption("mi");

    await openTab("Trip");

    expect(screen.getByLabelText("0 mi")).toBeOnTheScreen();
  });

  it("turns off one alert type's notification", async () => {
    await tapButton("Alert notifications");

    await userEvent.press(await screen.findByRole("switch", { name: "Cities" }));

    await screen.findByRole("switch", { name: "Cities", checked: false });
    expect(phone.state.settings.alertToggles).toMatchObject({ city: false, border: true });
  });
});

describe("between deliveries", () => {
  beforeEach(async () => {
    await renderApp((await signInToFakeApi()).phone);
    await tapButton("Settings");
  });

  it("signs out after a confirmation", async () => {
    await tapButton("Sign out");
    await tapButton("Yes, sign out");

    expect(await screen.findByText("Sign in to drive")).toBeOnTheScreen();
  });

  it("returns from the replayed guide", async () => {
    await tapButton("Show the guide");

    await tapButton("Skip");

    expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  it("shows a failed profile save and keeps the input", async () => {
    await tapButton("Marek");
    await fillField("Your name", "Marek Kowalski");

    await tapButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/The server is not available/);
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Marek Kowalski");
  });

  it("offers a retry when the past deliveries fail to load", async () => {
    await tapButton("Past deliveries");

    expect(await findButton("Try again")).toBeOnTheScreen();
  });
});
