import type { ReactElement } from "react";
import { MdCheck, MdChecklist, MdPhotoCamera, MdRadioButtonUnchecked } from "react-icons/md";

import type { ChecklistItem, Delivery } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { useNow } from "@/desk/src/live/use-now";
import { PhotoThumbnail } from "@/desk/src/photos/photo-thumbnail";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { IconTile } from "@/desk/src/ui/icon-tile";

export function ChecklistTab({ delivery: { checklist } }: { delivery: Delivery }): ReactElement {
  const { t } = useLocalization();
  if (checklist.length === 0)
    return (
      <EmptyState
        icon={MdChecklist}
        title={t("checklist.emptyTitle")}
        description={t("checklist.emptyDescription")}
      />
    );
  return (
    <div className="p-4">
      <p className="mb-3 text-[13px] font-semibold text-textSecondary">
        {t("detail.doneCount", {
          done: checklist.filter((item) => item.done).length,
          total: checklist.length,
        })}
      </p>
      <ul className="divide-y rounded-card border">
        {checklist.map((item) => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </ul>
    </div>
  );
}

function ChecklistRow({ item }: { item: ChecklistItem }): ReactElement {
  const { t, format } = useLocalization();
  const nowMs = useNow();
  const pendingIcon = item.requiresPhoto ? MdPhotoCamera : MdRadioButtonUnchecked;
  const detail = item.done
    ? joinDetails(format.t("pointState.done"), item.doneAt && formatDateTime(format, item.doneAt, nowMs))
    : joinDetails(format.t("pointState.pending"), item.requiresPhoto && t("checklist.photoRequired"));
  return (
    <li className="flex items-center gap-3 p-3">
      <IconTile icon={item.done ? MdCheck : pendingIcon} tone={item.done ? "success" : "textSecondary"} />
      <div className="min-w-0 flex-1">
        <p className="break-words font-semibold">{item.label}</p>
        <p className="text-[13px] text-textSecondary">{detail}</p>
      </div>
      {item.photoUrl && <PhotoThumbnail photoUrl={item.photoUrl} title={item.label} className="h-12 w-16" />}
    </li>
  );
}
