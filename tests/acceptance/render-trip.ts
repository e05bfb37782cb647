import { waitFor } from "@testing-library/react-native";

import type { DeliveryInput } from "@/common/api";
import { renderApp } from "@/tests/fixtures/render-app";
import { prepareTrip, type TestTrip } from "@/tests/sync/support/test-trip";

/** Shows Trip for a started delivery, with the socket connected. */
export async function renderTrip(input?: Partial<DeliveryInput>): Promise<TestTrip> {
  const trip = await prepareTrip(input);
  await trip.phone.startDelivery(trip.desk.delivery.code);
  await renderApp(trip.phone);
  await waitFor(() => expect(trip.phone.state.isPushConnected).toBe(true));
  return trip;
}
