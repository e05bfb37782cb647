import { act, renderHook } from "@testing-library/react-native";

import { buildPoint } from "@/tests/fixtures/api-fixtures";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";

import { AppServicesProvider } from "./app-context";
import { useAlerts } from "./use-alerts";
import { useChat } from "./use-chat";
import { useDelivery } from "./use-delivery";
import { useTripProgress } from "./use-trip";

const COMPONENTS = { Map: () => null, Camera: () => null };

it.each([
  { name: "useChat", useValue: useChat, expectedCount: 0 },
  { name: "useAlerts", useValue: useAlerts, expectedCount: 0 },
  { name: "useDelivery", useValue: useDelivery, expectedCount: 0 },
  { name: "useTripProgress", useValue: useTripProgress, expectedCount: 1 },
])("re-renders $name $expectedCount times for a new fix", async ({ useValue, expectedCount }) => {
  const { phone } = await startFakeTrip({ points: [buildPoint()] });
  await phone.services.chat.sendMessage({ text: "Loaded" });
  await phone.driveTo(1_000);
  const useCountedValue = jest.fn<unknown, []>(useValue);
  renderHook(useCountedValue, {
    wrapper: ({ children }) => (
      <AppServicesProvider services={phone.services} components={COMPONENTS}>
        {children}
      </AppServicesProvider>
    ),
  });
  useCountedValue.mockClear();

  await act(() => phone.driveTo(1_250));

  expect(useCountedValue).toHaveBeenCalledTimes(expectedCount);
});
