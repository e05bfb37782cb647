import { shallow } from "zustand/vanilla/shallow";

import { getProgress } from "@/common/api";
import { ARRIVAL_INTERVAL_MS } from "@/constants/sync";
import { selectIsTracking } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";
import type { SyncJob } from "@/lib/sync/sync-job";

/** Fetches the server's arrival estimate while a screen can show it. */
export function createArrivalJob({ store }: Runtime): SyncJob {
  let stateAtLastRequest: AppState | undefined;
  return {
    hasWork: (state) => state.isForeground && selectIsTracking(state),
    getDelayMs: (state) =>
      stateAtLastRequest && !isOutdated(stateAtLastRequest, state) ? ARRIVAL_INTERVAL_MS : 0,
    async run({ client }) {
      stateAtLastRequest = store.getState();
      const deliveryId = stateAtLastRequest.snapshot?.id;
      if (!deliveryId) return;
      const { data } = await getProgress({ client, path: { id: deliveryId } });
      await store.applyChange(
        restrictToDelivery(deliveryId, () => ({ arrivalEstimate: data.arrivalEstimate })),
      );
    },
  };
}

function isOutdated(stateAtLastRequest: AppState, state: AppState): boolean {
  const hasNewPosition = state.lastFixSentAtMs !== stateAtLastRequest.lastFixSentAtMs;
  if (hasNewPosition && state.arrivalEstimate?.state !== "available") return true;
  return !shallow(selectEstimateInputs(stateAtLastRequest), selectEstimateInputs(state));
}

function selectEstimateInputs({ snapshot }: AppState): unknown[] {
  return [snapshot?.status, snapshot?.stopUntil, snapshot?.points, snapshot?.routeVersion];
}
