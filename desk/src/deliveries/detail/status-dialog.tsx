import { RadioGroup } from "radix-ui";
import type { ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import { z } from "zod/v3";

import { changeStatus, type Delivery, type DeliveryStatus } from "@/common/api";
import { DeliveryStatusSchema, StopReasonSchema } from "@/common/api/generated/schemas.gen";
import { NOTE_MAX_LENGTH } from "@/common/api/input-limits";
import { isOpenTask } from "@/common/delivery/points";
import { getAllowedStatuses } from "@/common/delivery/status";
import { formatDateTime } from "@/common/format/times";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { client } from "@/desk/src/api/session";
import { refetchDelivery } from "@/desk/src/api/use-action";
import { useNow } from "@/desk/src/live/use-now";
import type { Localization } from "@/desk/src/preferences/localization";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { requestConfirmation } from "@/desk/src/ui/confirmation";
import { createDateTimeSchema, DateTimeField, parseDateTimeInput } from "@/desk/src/ui/date-time-field";
import { SelectField, TextAreaField } from "@/desk/src/ui/fields";
import { FormDialog } from "@/desk/src/ui/form-dialog";
import { IconTile } from "@/desk/src/ui/icon-tile";
import { Notice } from "@/desk/src/ui/notice";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";
import { createTextSchema } from "@/desk/src/ui/text-schema";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

export function StatusDialog({ delivery, onClose }: { delivery: Delivery; onClose(): void }): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const nowMs = useNow();
  const allowedStatuses = getAllowedStatuses(delivery.status);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({
      // The driver can change the status while this dialog is open.
      to: z
        .enum(DeliveryStatusSchema.enum)
        .refine((status) => allowedStatuses.includes(status), format.t("error.status_conflict")),
      stopReason: z.enum(["", ...StopReasonSchema.enum]),
      stopUntil: createDateTimeSchema(t).refine(
        (value) => !value || Date.parse(value) > nowMs,
        t("status.endInPast"),
      ),
      note: createTextSchema(format, NOTE_MAX_LENGTH),
    }),
    defaultValues: { to: allowedStatuses[0], stopReason: "", stopUntil: "", note: "" },
    async onSubmit({ to, stopReason, stopUntil, note }) {
      if (to === "UNLOADED" && !(await confirmUnloading(localization, delivery))) return;
      const details = {
        note: note || null,
        stopReason: stopReason || undefined,
        stopUntil: parseDateTimeInput(stopUntil),
      };
      await changeStatus({
        client,
        path: { id: delivery.id },
        body: { clientId: crypto.randomUUID(), to, ...details },
      });
      await refetchDelivery(delivery.id);
      onClose();
    },
  });
  const selectedStatus = useWatch({ control: form.control, name: "to" });

  function selectStatus(status: DeliveryStatus): void {
    form.resetField("stopReason");
    form.resetField("stopUntil");
    form.setValue("to", status);
  }

  return (
    <FormDialog
      title={t("status.title")}
      description={t("status.current", {
        status: format.t(`status.${delivery.status}`),
        time: formatDateTime(format, delivery.statusSince, nowMs),
      })}
      submission={submission}
      submitLabel={t("status.confirm", { status: format.t(`status.${selectedStatus}`) })}
      className="max-w-lg"
      onClose={onClose}
    >
      <RadioGroup.Root
        aria-label={t("status.newStatus")}
        value={selectedStatus}
        onValueChange={selectStatus}
        className="grid grid-cols-2 gap-2"
      >
        {allowedStatuses.map((status) => (
          <StatusOption key={status} status={status} />
        ))}
      </RadioGroup.Root>
      {errors.to && <Notice tone="danger">{errors.to.message}</Notice>}
      {selectedStatus === "STOPPED" && (
        <div className="grid grid-cols-2 gap-2">
          <SelectField label={t("status.reason")} {...form.register("stopReason")}>
            <option value="">{t("status.noReason")}</option>
            {StopReasonSchema.enum.map((reason) => (
              <option key={reason} value={reason}>
                {format.t(`stopReason.${reason}`)}
              </option>
            ))}
          </SelectField>
          <Controller
            control={form.control}
            name="stopUntil"
            render={({ field }) => (
              <DateTimeField label={t("status.until")} error={errors.stopUntil} {...field} />
            )}
          />
        </div>
      )}
      <TextAreaField label={t("field.driverNote")} error={errors.note} {...form.register("note")} />
    </FormDialog>
  );
}

function StatusOption({ status }: { status: DeliveryStatus }): ReactElement {
  const { t, format } = useLocalization();
  const { icon, tone } = STATUS_APPEARANCE[status];
  return (
    <RadioGroup.Item
      value={status}
      className="flex items-center gap-3 rounded-button border p-2.5 text-left transition hover:bg-fill/40 data-[state=checked]:border-brand data-[state=checked]:bg-brand/7 [&:nth-of-type(odd):last-of-type]:col-span-2"
    >
      <IconTile icon={SHARED_ICONS[icon]} tone={tone} />
      <span>
        <span className="block font-semibold">{format.t(`status.${status}`)}</span>
        {status === "UNLOADED" && (
          <span className="text-[13px] text-textSecondary">{t("status.endsDelivery")}</span>
        )}
      </span>
    </RadioGroup.Item>
  );
}

function confirmUnloading({ t }: Localization, delivery: Delivery): Promise<boolean> {
  const openTaskNames = delivery.points.filter(isOpenTask).map((point) => point.name);
  const openTasks =
    openTaskNames.length > 0 ? t("status.openTasks", { names: openTaskNames.join("; ") }) : "";
  return requestConfirmation({
    title: t("status.unloadTitle"),
    description: `${t("status.unloadDescription")} ${openTasks}`,
    confirmLabel: t("status.unloadConfirm"),
    variant: "primary",
  });
}
