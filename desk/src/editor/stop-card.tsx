import { type KeyboardEvent, type ReactElement, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { MdBookmarkAdd, MdDelete, MdExpandMore } from "react-icons/md";

import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { useAction } from "@/desk/src/api/use-action";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { saveLocation } from "@/desk/src/stops/saved-locations";
import { StopFields } from "@/desk/src/stops/stop-fields";
import { EMPTY_STOP } from "@/desk/src/stops/stop-values";
import { createMoveItems, ItemMenu } from "@/desk/src/ui/menu";
import { showToast } from "@/desk/src/ui/toast";

import type { DeliveryValues } from "./delivery-values";
import type { StopList } from "./use-stop-list";

interface StopCardProps {
  index: number;
  stopList: StopList;
  hasError: boolean;
}

export function StopCard({ index, stopList, hasError }: StopCardProps): ReactElement {
  const { t, format } = useLocalization();
  const nowMs = useNow();
  const toggleRef = useRef<HTMLButtonElement>(null);
  const stop = useWatch<DeliveryValues, `stops.${number}`>({ name: `stops.${index}` }) ?? EMPTY_STOP;
  const isSelected = stopList.expandedIndex === index;
  const isExpanded = isSelected || hasError;
  const name = stop.name || t("stop.numbered", { number: index + 1 });
  const dueAtMs = Date.parse(stop.dueAt);

  /** Enter finishes this stop; it must not create the delivery. */
  function collapseOnEnter(event: KeyboardEvent): void {
    if (event.key !== "Enter" || !(event.target instanceof HTMLInputElement)) return;
    event.preventDefault();
    stopList.toggleStop(index);
    toggleRef.current?.focus();
  }

  return (
    <li className={mergeClasses("rounded-button border", isExpanded && "border-brand")}>
      <div className="flex items-center pr-2">
        <button
          ref={toggleRef}
          type="button"
          aria-expanded={isExpanded}
          className="flex min-w-0 flex-1 items-center gap-3 rounded-button py-2 pl-3 pr-1 text-left"
          onClick={() => stopList.toggleStop(index)}
        >
          <span className="grid size-8 shrink-0 place-items-center rounded-[10px] bg-brandText/12 font-bold text-brandText">
            {index + 1}
          </span>
          <span className="min-w-0 flex-1">
            <span className="block truncate font-semibold">{name}</span>
            <span className="block truncate text-[13px] text-textSecondary">
              {joinDetails(
                format.t(`pointType.${stop.type}`),
                dueAtMs > 0 && t("stop.time.dueAt", { time: formatDateTime(format, dueAtMs, nowMs) }),
                stop.note,
              )}
            </span>
          </span>
          <MdExpandMore
            size={20}
            className={mergeClasses("text-textSecondary transition", isExpanded && "rotate-180")}
            aria-hidden
          />
        </button>
        <StopCardMenu index={index} stopList={stopList} name={name} />
      </div>
      {isExpanded && (
        // Focus selects a card that an error opened, so that it stays open once the error is corrected.
        <div
          className="border-t p-3"
          onKeyDown={collapseOnEnter}
          onFocus={isSelected ? undefined : () => stopList.toggleStop(index)}
        >
          <StopFields namePrefix={`stops.${index}.`} />
        </div>
      )}
    </li>
  );
}

function StopCardMenu({
  index,
  stopList,
  name,
}: Omit<StopCardProps, "hasError"> & { name: string }): ReactElement {
  const { t } = useLocalization();
  const form = useFormContext<DeliveryValues>();
  const saving = useAction(async () => {
    if (!(await form.trigger(`stops.${index}`))) return;
    await saveLocation(form.getValues(`stops.${index}`));
    showToast(t("savedItem.saved", { name }));
  });
  return (
    <ItemMenu
      name={name}
      groups={[
        [{ label: t("editor.saveLocation"), icon: MdBookmarkAdd, onSelect: saving.mutate }],
        createMoveItems(t, index, stopList.fields.length, (targetIndex) =>
          stopList.moveStop(index, targetIndex),
        ),
        [
          {
            label: t("action.remove"),
            icon: MdDelete,
            isDestructive: true,
            onSelect: () => stopList.removeStop(index),
          },
        ],
      ]}
    />
  );
}
