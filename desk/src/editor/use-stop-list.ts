import { useState } from "react";
import { type FieldArrayWithId, useFieldArray, type UseFormReturn } from "react-hook-form";

import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { createStopValues, type StopSource } from "@/desk/src/stops/stop-values";

import type { DeliveryValues } from "./delivery-values";

export interface StopList {
  fields: FieldArrayWithId<DeliveryValues, "stops">[];
  expandedIndex: number | undefined;
  /** Counts the additions whose position can lie outside the map's view. */
  offMapAdditionCount: number;
  toggleStop(index: number): void;
  addStop(source: StopSource, origin: "map" | "search"): void;
  addImportedStops(sources: StopSource[]): void;
  moveStop(index: number, targetIndex: number): void;
  removeStop(index: number): void;
}

/** The editor's stops, of which one at a time shows its fields. */
export function useStopList(form: UseFormReturn<DeliveryValues>): StopList {
  const { t } = useLocalization();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: "stops" });
  const [expandedIndex, setExpandedIndex] = useState<number>();
  const [offMapAdditionCount, setOffMapAdditionCount] = useState(0);
  return {
    fields,
    expandedIndex,
    offMapAdditionCount,
    toggleStop: (index) => setExpandedIndex(index === expandedIndex ? undefined : index),
    addStop(source, origin) {
      const needsName = !source.name;
      append(
        createStopValues(source),
        needsName ? { focusName: `stops.${fields.length}.name` } : { shouldFocus: false },
      );
      setExpandedIndex(needsName ? fields.length : undefined);
      if (origin === "search") setOffMapAdditionCount(offMapAdditionCount + 1);
    },
    addImportedStops(sources) {
      const stops = form.getValues("stops");
      // Importing a corrected file must not repeat the stops of its earlier version.
      const knownCoordinates = new Set(stops.map((stop) => stop.coordinates));
      const newStops = sources
        .map(createStopValues)
        .filter((stop) => !knownCoordinates.has(stop.coordinates))
        .map((stop, index) => ({
          ...stop,
          name: stop.name || t("stop.numbered", { number: stops.length + index + 1 }),
        }));
      append(newStops, { shouldFocus: false });
    },
    moveStop(index, targetIndex) {
      move(index, targetIndex);
      setExpandedIndex(undefined);
    },
    removeStop(index) {
      remove(index);
      setExpandedIndex(undefined);
    },
  };
}
