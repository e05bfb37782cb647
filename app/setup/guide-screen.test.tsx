import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { signInToFakeApi } from "@/tests/fixtures/fake-api-trip";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { tapButton } from "@/tests/fixtures/user-actions";

async function renderGuide(): Promise<void> {
  const { phone } = await signInToFakeApi();
  await phone.services.settings.updateSettings({ onboardingSeen: false });
  await renderApp(phone);
}

function swipeCarousel(translationX: number): Promise<void> {
  return applyChange(() =>
    fireGestureHandler(getByGestureTestId("carousel-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

it.each([
  { swipe: "a long swipe to the left", translationX: -500, expectedTitle: "Tick the checklist" },
  { swipe: "a short swipe to the left", translationX: -20, expectedTitle: "Enter your code" },
  { swipe: "a swipe before the first card", translationX: 500, expectedTitle: "Enter your code" },
])("shows “$expectedTitle” after $swipe", async ({ translationX, expectedTitle }) => {
  await renderGuide();

  await swipeCarousel(translationX);

  expect(screen.getByRole("heading")).toHaveTextContent(expectedTitle);
});

it("ends after the fourth card", async () => {
  await renderGuide();

  for (const label of ["Next", "Next", "Next", "Get started"]) await tapButton(label);

  expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
});
