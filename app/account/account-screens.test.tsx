import { fireEvent, screen } from "@testing-library/react-native";

import { DRIVER_ACCOUNT, signInToFakeApi } from "@/tests/fixtures/fake-api-trip";
import { renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import { fillField, findButton, goBack, tapButton } from "@/tests/fixtures/user-actions";

silenceWarnings();

beforeEach(async () => {
  const { phone } = await signInToFakeApi();
  await phone.services.account.signOut();
  await renderApp(phone);
});

describe("Sign in", () => {
  it("gives its fields keyboards, autofill hints and return keys", () => {
    expect(screen.getByLabelText("E-mail").props).toMatchObject({
      inputMode: "email",
      autoComplete: "email",
      returnKeyType: "next",
    });
    expect(screen.getByLabelText("Password").props).toMatchObject({
      secureTextEntry: true,
      autoComplete: "current-password",
      returnKeyType: "go",
    });
  });

  it("keeps its button above the keyboard", async () => {
    expect(screen.getByTestId("keyboard-sticky-footer")).toContainElement(await findButton("Sign in"));
  });

  it("submits with the last field's return key", async () => {
    await fillField("E-mail", DRIVER_ACCOUNT.email);
    await fillField("Password", DRIVER_ACCOUNT.password);

    fireEvent(screen.getByLabelText("Password"), "submitEditing");

    expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
  });

  it("explains a wrong password and keeps the input", async () => {
    await fillField("E-mail", DRIVER_ACCOUNT.email);
    await fillField("Password", "wrong password");

    await tapButton("Sign in");

    expect(await screen.findByText("The e-mail address or password is wrong.")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(DRIVER_ACCOUNT.email);
  });

  it("reveals the password on request", async () => {
    await tapButton("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("passes the typed e-mail address to the password reset", async () => {
    await fillField("E-mail", DRIVER_ACCOUNT.email);

    await tapButton("Forgot your password?");

    await findButton("Send code");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(DRIVER_ACCOUNT.email);
  });
});

describe("Create account", () => {
  async function submitAccount(email: string): Promise<void> {
    await fillField("E-mail", email);
    await fillField("Password", "a long password");
    await tapButton("Create account");
  }

  beforeEach(async () => {
    await tapButton("Create account");
    await fillField("Your name", "Olena Shevchenko");
  });

  it("leads to Code entry", async () => {
    await submitAccount("olena@kilopost.test");

    expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
  });

  it.each([
    { email: "olena", expected: "Enter an e-mail address such as name@example.com." },
    { email: DRIVER_ACCOUNT.email, expected: "An account with this e-mail address already exists." },
  ])("shows “$expected” at the field", async ({ email, expected }) => {
    await submitAccount(email);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("keeps the input when the driver goes back and declines to discard it", async () => {
    await goBack();
    await tapButton("Keep editing");

    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Olena Shevchenko");
  });

  it("returns to Sign in when the driver goes back and discards the input", async () => {
    await goBack();
    await tapButton("Discard");

    expect(await screen.findByText("Sign in to drive")).toBeOnTheScreen();
  });
});
