import { z } from "zod/v3";

import type { Delivery, DeliveryInput, DeliveryUpdate, RouteLine } from "@/common/api";
import {
  CHECKLIST_LABEL_MAX_LENGTH,
  CHECKLIST_MAX_ITEMS,
  NAME_MAX_LENGTH,
  PLATE_MAX_LENGTH,
  POINTS_MAX_COUNT,
} from "@/common/api/input-limits";
import { isValidDeliveryCode, normalizeDeliveryCode } from "@/common/delivery/delivery-code";
import { mergeFields, mergeLists, type Versions } from "@/desk/src/api/merge-edits";
import type { Localization } from "@/desk/src/preferences/localization";
import {
  createStopSchema,
  createStopValues,
  type StopValues,
  toPointInput,
} from "@/desk/src/stops/stop-values";
import { createRequiredTextSchema, createTextSchema } from "@/desk/src/ui/text-schema";

/** The editor's form fields. The route line is held outside the form, which would clone it on each keystroke. */
export interface DeliveryValues {
  title: string;
  vehiclePlate: string;
  code: string;
  stops: StopValues[];
  checklist: { itemId?: string; label: string; requiresPhoto: boolean }[];
}

export const EMPTY_DELIVERY: DeliveryValues = {
  title: "",
  vehiclePlate: "",
  code: "",
  stops: [],
  checklist: [],
};

export function createDeliverySchema(localization: Localization): z.ZodType<DeliveryValues> {
  const { t, format } = localization;
  const checklistItem = z.object({
    itemId: z.string().optional(),
    label: createTextSchema(format, CHECKLIST_LABEL_MAX_LENGTH),
    requiresPhoto: z.boolean(),
  });
  return z.object({
    title: createRequiredTextSchema(format, NAME_MAX_LENGTH),
    vehiclePlate: createTextSchema(format, PLATE_MAX_LENGTH),
    code: z
      .string()
      .trim()
      .refine((code) => code === "" || isValidDeliveryCode(code), format.t("error.code_invalid")),
    stops: z
      .array(createStopSchema(localization))
      .max(POINTS_MAX_COUNT, t("editor.tooManyEntries", { max: POINTS_MAX_COUNT })),
    checklist: z
      .array(checklistItem)
      .max(CHECKLIST_MAX_ITEMS, t("editor.tooManyEntries", { max: CHECKLIST_MAX_ITEMS })),
  });
}

export function createEditValues({ title, vehiclePlate, code, points, checklist }: Delivery): DeliveryValues {
  return {
    title,
    vehiclePlate: vehiclePlate ?? "",
    code,
    stops: points
      .filter((point) => !point.generated)
      .map((point) => ({ ...createStopValues(point), pointId: point.id })),
    checklist: checklist.map(({ id, label, requiresPhoto }) => ({ itemId: id, label, requiresPhoto })),
  };
}

/** Copies the plan, without the code and due times that belong to one trip. */
export function createDuplicateValues(delivery: Delivery): DeliveryValues {
  const values = createEditValues(delivery);
  return {
    ...values,
    code: "",
    stops: values.stops.map((stop) => ({ ...stop, pointId: undefined, dueAt: "" })),
    checklist: values.checklist.map((item) => ({ ...item, itemId: undefined })),
  };
}

export function toDeliveryInput(values: DeliveryValues, routeLine: RouteLine): DeliveryInput {
  return {
    ...toRequestFields(values),
    code: normalizeDeliveryCode(values.code) || null,
    vehiclePlate: values.vehiclePlate || null,
    routeLine,
  };
}

/** The fields in which the form's changes, applied to `current`, differ from it. */
export function toDeliveryUpdate(versions: Versions<DeliveryValues>): DeliveryUpdate {
  const initial = toRequestFields(versions.initial);
  const edited = toRequestFields(versions.edited);
  const current = toRequestFields(versions.current);
  const merged = {
    ...mergeFields({ initial, edited, current }),
    points: mergeLists({ initial: initial.points, edited: edited.points, current: current.points }),
    checklist: mergeLists({
      initial: initial.checklist,
      edited: edited.checklist,
      current: current.checklist,
    }),
  };
  const currentFields = new Map(Object.entries(current));
  return Object.fromEntries(
    Object.entries(merged).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(currentFields.get(name)),
    ),
  );
}

/** Enter in the last item adds a row, which users often leave blank. */
export function omitBlankItems(checklist: DeliveryValues["checklist"]): DeliveryValues["checklist"] {
  return checklist.filter((item) => item.label.trim() !== "");
}

function toRequestFields({
  title,
  vehiclePlate,
  stops,
  checklist,
}: DeliveryValues): Required<Omit<DeliveryUpdate, "routeLine">> {
  return {
    title,
    vehiclePlate,
    points: stops.map(toPointInput),
    checklist: omitBlankItems(checklist).map(({ itemId, label, requiresPhoto }) => ({
      id: itemId,
      label,
      requiresPhoto,
    })),
  };
}
