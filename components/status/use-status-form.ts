import { useState } from "react";

import type { DeliveryStatus, StopReason } from "@/common/api";
import { getAllowedStatuses } from "@/common/delivery/status";
import { DEFAULT_STOP_MINUTES } from "@/constants/stops";
import { useAppServices } from "@/hooks/app-context";
import { type Action, useAction } from "@/hooks/use-action";
import { useDelivery } from "@/hooks/use-delivery";
import { useDraftRecovery } from "@/hooks/use-interrupted-draft";
import type { Picture } from "@/lib/device/photos";

interface StatusFormValues {
  status?: DeliveryStatus;
  stopReason?: StopReason;
  stopDurationMinutes?: number;
  note: string;
  picture?: Picture;
}

export interface StatusFieldProps {
  values: StatusFormValues;
  onChange: (changes: Partial<StatusFormValues>) => void;
}

interface StatusForm {
  values: StatusFormValues;
  changeValues: StatusFieldProps["onChange"];
  allowedStatuses: readonly DeliveryStatus[];
  save: Action<void, void>;
}

export function createStopValues(stopReason?: StopReason): Partial<StatusFormValues> {
  return { stopReason, stopDurationMinutes: (stopReason && DEFAULT_STOP_MINUTES[stopReason]) ?? undefined };
}

/** After any interruption, the usual next step is to drive on, so IN_TRANSIT is preselected. */
function createInitialValues(deliveryStatus: DeliveryStatus, isBreak: boolean): StatusFormValues {
  if (deliveryStatus !== "IN_TRANSIT") return { note: "", status: "IN_TRANSIT" };
  return isBreak ? { note: "", status: "STOPPED", ...createStopValues("break") } : { note: "" };
}

export function useStatusForm(isBreak: boolean): StatusForm {
  const services = useAppServices();
  const deliveryStatus = useDelivery()?.status ?? "UNLOADED";
  const [baseStatus, setBaseStatus] = useState(deliveryStatus);
  const [values, setValues] = useState(() => createInitialValues(deliveryStatus, isBreak));
  const changeValues: StatusForm["changeValues"] = (changes) =>
    setValues((current) => ({ ...current, ...changes }));

  const submitDraft = useDraftRecovery({ text: values.note, picture: values.picture });
  const save = useAction(
    async () => {
      const { status, note, picture, ...stop } = values;
      if (!status) throw new Error("cannot save the status form: no status is selected");
      const request = { to: status, note, picture, ...(status === "STOPPED" && stop) };
      await submitDraft(() => services.delivery.changeStatus(request));
    },
    { successFeedback: "success", hasInlineError: true },
  );

  // A change by the operator replaces the options. The driver's own change must not, while the screen closes.
  if (deliveryStatus !== baseStatus && !save.isPending && !save.isSuccess) {
    setBaseStatus(deliveryStatus);
    if (values.status !== "UNLOADED") changeValues({ status: undefined });
  }

  return { values, changeValues, allowedStatuses: getAllowedStatuses(baseStatus), save };
}
