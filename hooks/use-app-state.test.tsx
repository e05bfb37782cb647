import { act, renderHook } from "@testing-library/react-native";

import { buildPoint } from "@/tests/fixtures/api-fixtures";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import type { TestPhone } from "@/tests/fixtures/test-phone";

import { AppServicesProvider } from "./app-context";
import { useAlerts } from "./use-alerts";
import { useChat } from "./use-chat";
import { useDelivery } from "./use-delivery";
import { useTrackingHealth, useTripProgress } from "./use-trip";

const COMPONENTS = { Map: () => null, Camera: () => null };

/** Returns a mock that is called at each re-render. */
function renderCountedHook(phone: TestPhone, useValue: () => unknown): jest.Mock {
  const useCountedValue = jest.fn<unknown, []>(useValue);
  renderHook(useCountedValue, {
    wrapper: ({ children }) => (
      <AppServicesProvider services={phone.services} components={COMPONENTS}>
        {children}
      </AppServicesProvider>
    ),
  });
  useCountedValue.mockClear();
  return useCountedValue;
}

it.each([
  { name: "useChat", useValue: useChat, expectedCount: 0 },
  { name: "useAlerts", useValue: useAlerts, expectedCount: 0 },
  { name: "useDelivery", useValue: useDelivery, expectedCount: 0 },
  { name: "useTripProgress", useValue: useTripProgress, expectedCount: 1 },
])("re-renders $name $expectedCount times for a new fix", async ({ useValue, expectedCount }) => {
  const { phone } = await startFakeTrip({ points: [buildPoint()] });
  await phone.services.chat.sendMessage({ text: "Loaded" });
  await phone.driveTo(1_000);
  const useCountedValue = renderCountedHook(phone, useValue);

  await act(() => phone.driveTo(1_250));

  expect(useCountedValue).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  { name: "useTripProgress", useValue: useTripProgress },
  { name: "useTrackingHealth", useValue: useTrackingHealth },
])("re-renders $name once for a whole drive in the background", async ({ useValue }) => {
  const { phone } = await startFakeTrip();
  phone.device.appState.setForeground(false);
  const useCountedValue = renderCountedHook(phone, useValue);

  for (const eastM of [500, 1_000, 1_500]) await act(() => phone.driveTo(eastM));
  act(() => phone.device.appState.setForeground(true));

  expect(useCountedValue).toHaveBeenCalledTimes(1);
});
