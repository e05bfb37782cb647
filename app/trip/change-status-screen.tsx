import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { formatDateTime } from "@/common/format/times";
import { OfflineBanner } from "@/components/notices/offline-banner";
import { NoteAndPhotoFields } from "@/components/status/note-and-photo-fields";
import { StatusGrid, StatusRow } from "@/components/status/status-options";
import { StopFields } from "@/components/status/stop-fields";
import { UnloadSheet } from "@/components/status/unload-sheet";
import { useStatusForm } from "@/components/status/use-status-form";
import { ErrorBanner } from "@/components/ui/banner";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { GuardedButton } from "@/components/ui/guarded-button";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useDelivery } from "@/hooks/use-delivery";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";

export function ChangeStatusScreen({ navigation, route }: ScreenProps<"ChangeStatus">): ReactElement | null {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  const delivery = useDelivery();
  const { values, changeValues, allowedStatuses, save } = useStatusForm(route.params?.isBreak ?? false);
  const [isUnloadSheetOpen, setIsUnloadSheetOpen] = useState(false);
  if (!delivery) return null;

  const selection = {
    selectedStatus: values.status,
    onSelect: (status: typeof delivery.status) => changeValues({ status }),
  };
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t("changeStatus.title")}
          subtitle={t("changeStatus.current", {
            status: format.t(`status.${delivery.status}`),
            time: formatDateTime(format, delivery.statusSince, nowMs),
          })}
          trailing={<IconButton icon="close" label={t("general.close")} onPress={navigation.goBack} />}
        />
      }
      footer={
        <>
          {save.errorText !== null && <ErrorBanner title={save.errorText} />}
          <GuardedButton
            label={
              values.status
                ? t("changeStatus.confirmStatus", { status: format.t(`status.${values.status}`) })
                : t("changeStatus.confirm")
            }
            disabledReason={values.status ? null : t("changeStatus.chooseStatus")}
            isBusy={save.isPending || save.isSuccess}
            onPress={values.status === "UNLOADED" ? () => setIsUnloadSheetOpen(true) : save.mutate}
          />
        </>
      }
    >
      {allowedStatuses.includes("IN_TRANSIT") ? (
        <StatusRow status="IN_TRANSIT" detail={t("changeStatus.resumeDetail")} {...selection} />
      ) : (
        <StatusGrid statuses={allowedStatuses.filter((status) => status !== "UNLOADED")} {...selection} />
      )}
      {values.status === "STOPPED" && <StopFields values={values} onChange={changeValues} />}
      <NoteAndPhotoFields values={values} onChange={changeValues} />
      <StatusRow status="UNLOADED" detail={t("changeStatus.unloadDetail")} {...selection} />
      <OfflineBanner message={t("offline.changesSaved")} />
      {isUnloadSheetOpen && (
        <UnloadSheet
          points={delivery.points}
          onConfirm={save.mutate}
          onClose={() => setIsUnloadSheetOpen(false)}
        />
      )}
      <DiscardGuard
        hasChanges={values.note.trim() !== "" || values.picture !== undefined}
        isSaved={save.isSuccess}
        onSaved={navigation.goBack}
      />
    </ScrollScreen>
  );
}
