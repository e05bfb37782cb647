import { type QueryKey, useMutation, type UseMutationResult } from "@tanstack/react-query";

import { describeError } from "@/common/presentation/describe-error";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { showToast } from "@/desk/src/ui/toast";

import { getDeliveryKey } from "./delivery-queries";
import { FLEET_KEY } from "./fleet-queries";
import { queryClient } from "./query-client";

/** A mutation that has no form to show its error in; a failure appears as a toast. */
export function useAction<Input = void>(
  runAction: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { format } = useLocalization();
  return useMutation({
    mutationFn: runAction,
    onError: (error) => showToast(describeError(format, error), "danger"),
  });
}

export function refetchQueries(queryKey: QueryKey): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

/** Shows the operator's own change at once, also while the socket is disconnected. */
export function refetchDelivery(deliveryId: string): Promise<void> {
  void refetchQueries(FLEET_KEY);
  void refetchQueries(getDeliveryKey(deliveryId, "progress"));
  return refetchQueries(getDeliveryKey(deliveryId, "snapshot"));
}
