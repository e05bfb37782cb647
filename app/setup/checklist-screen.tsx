import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { joinDetails } from "@/common/format/join-details";
import { ChatLink } from "@/components/chat/chat-link";
import { ChecklistItemCard } from "@/components/checklist/checklist-item-card";
import { LeaveSheet } from "@/components/join/leave-sheet";
import { StepHeader } from "@/components/join/step-header";
import { OfflineBanner } from "@/components/notices/offline-banner";
import { GuardedButton } from "@/components/ui/guarded-button";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { StateMessage } from "@/components/ui/state-view";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useDelivery } from "@/hooks/use-delivery";

export function ChecklistScreen({ navigation }: ScreenProps<"Checklist">): ReactElement | null {
  const { t } = useTranslation("app");
  const delivery = useDelivery();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  useAndroidBack(() => setIsLeaveSheetOpen(true));
  if (!delivery) return null;

  const { checklist } = delivery;
  const openItems = checklist.filter((item) => !item.done);
  const progressText = t("checklist.progress", {
    done: checklist.length - openItems.length,
    total: checklist.length,
  });
  return (
    <Screen>
      <StepHeader step="checklist" onBack={() => setIsLeaveSheetOpen(true)} />
      <FlatList
        data={checklist}
        renderItem={({ item }) => <ChecklistItemCard item={item} isCurrent={item === openItems[0]} />}
        contentContainerClassName="grow gap-3 px-4 pb-1"
        ListHeaderComponent={
          <View className="gap-3">
            <ScreenTitle
              title={t("checklist.title")}
              subtitle={joinDetails(delivery.title, checklist.length > 0 && progressText)}
            />
            <OfflineBanner message={t("offline.changesSaved")} />
          </View>
        }
        ListEmptyComponent={
          <StateMessage
            icon="task-alt"
            tone="success"
            title={t("checklist.emptyTitle")}
            message={t("checklist.emptyMessage")}
          />
        }
        ListFooterComponent={<ChatLink title={t("checklist.askDispatcher")} />}
        ListFooterComponentClassName="mt-auto"
      />
      <View className="px-4 py-3">
        <GuardedButton
          label={t("checklist.start")}
          disabledReason={openItems.length > 0 ? t("checklist.itemsLeft", { count: openItems.length }) : null}
          onPress={() => navigation.navigate("PermissionsCheck")}
        />
      </View>
      {isLeaveSheetOpen && <LeaveSheet onClose={() => setIsLeaveSheetOpen(false)} />}
    </Screen>
  );
}
