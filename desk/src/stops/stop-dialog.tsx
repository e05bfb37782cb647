import type { ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";

import { addPoint, type Delivery, type Point, type SavedLocation, updatePoint } from "@/common/api";
import { fetchDelivery } from "@/desk/src/api/delivery-queries";
import { mergeFields } from "@/desk/src/api/merge-edits";
import { client } from "@/desk/src/api/session";
import { refetchDelivery } from "@/desk/src/api/use-action";
import { DeliveryLayers, listCoordinates } from "@/desk/src/map/delivery-layers";
import { DeskMap } from "@/desk/src/map/desk-map";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { FormDialog } from "@/desk/src/ui/form-dialog";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { formatCoordinates } from "./parse-coordinates";
import { SavedLocationChips, useSavedLocations } from "./saved-locations";
import { StopFields } from "./stop-fields";
import {
  createStopSchema,
  createStopValues,
  EMPTY_STOP,
  type StopValues,
  toMapPoints,
  toPointInput,
} from "./stop-values";

interface StopDialogProps {
  delivery: Delivery;
  /** The point to edit; a new one is added when omitted. */
  point?: Point;
  onClose(): void;
}

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function StopDialog({ delivery, point, onClose }: StopDialogProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { form, submission } = useSubmitForm<StopValues>({
    schema: createStopSchema(localization),
    defaultValues: point ? createStopValues(point) : EMPTY_STOP,
    async onSubmit(values) {
      if (point) await savePointChanges(point, values);
      else await addPoint({ client, path: { id: delivery.id }, body: toPointInput(values) });
      await refetchDelivery(delivery.id);
      onClose();
    },
  });
  const stop = { ...EMPTY_STOP, ...useWatch({ control: form.control }) };
  const { data: locations = [] } = useSavedLocations(stop.name);
  const geometry = {
    routeLine: delivery.routeLine,
    points: toMapPoints([stop]),
    position: delivery.lastPosition,
  };

  function applyLocation(location: SavedLocation): void {
    const values = createStopValues(location);
    for (const field of ["name", "coordinates", "radiusM"] as const)
      form.setValue(field, values[field], USER_EDIT);
    if (!stop.note) form.setValue("note", values.note, USER_EDIT);
  }

  return (
    <FormDialog
      title={point ? t("stop.edit") : t("stop.add")}
      description={t("stop.dialogDescription")}
      submission={submission}
      submitLabel={point ? t("action.save") : t("stop.add")}
      className="max-w-4xl"
      onClose={onClose}
    >
      <div className="grid grid-cols-[420px_1fr] gap-5">
        <div className="space-y-3">
          <FormProvider {...form}>
            <StopFields />
          </FormProvider>
          <div className="flex flex-wrap gap-1.5 empty:hidden">
            {!point && <SavedLocationChips locations={locations} onSelect={applyLocation} />}
          </div>
        </div>
        <div className="overflow-hidden rounded-button border">
          <DeskMap
            subjectKey={delivery.id}
            subjectCoordinates={listCoordinates({
              ...geometry,
              points: [...delivery.points, ...geometry.points],
            })}
            cursor="crosshair"
            onClick={({ lngLat }) =>
              form.setValue(
                "coordinates",
                formatCoordinates({ lat: lngLat.lat, lon: lngLat.wrap().lng }),
                USER_EDIT,
              )
            }
          >
            <DeliveryLayers {...geometry} />
          </DeskMap>
        </div>
      </div>
    </FormDialog>
  );
}

async function savePointChanges(initialPoint: Point, edited: StopValues): Promise<void> {
  const { id, deliveryId } = initialPoint;
  const { points } = await fetchDelivery(deliveryId);
  const current = createStopValues(points.find((point) => point.id === id) ?? initialPoint);
  const merged = mergeFields({ initial: createStopValues(initialPoint), edited, current });
  await updatePoint({ client, path: { id }, body: toPointInput(merged) });
}
