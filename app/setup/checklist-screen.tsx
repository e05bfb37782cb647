import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { joinDetails } from "@/common/format/join-details";
import { ChatLink } from "@/components/chat/chat-links";
import { ChecklistItemCard } from "@/components/checklist/checklist-item-card";
import { LeaveSheet } from "@/components/join/leave-sheet";
import { StepHeader } from "@/components/join/step-header";
import { OfflineBanner } from "@/components/notices/offline-banner";
import { Footer } from "@/components/ui/footer";
import { GuardedButton } from "@/components/ui/guarded-button";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { StateMessage } from "@/components/ui/state-view";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useDelivery } from "@/hooks/use-delivery";
import { useScrollOverflow } from "@/hooks/use-scroll-overflow";

export function ChecklistScreen({ navigation }: ScreenProps<"Checklist">): ReactElement | null {
  const { t } = useTranslation("app");
  const delivery = useDelivery();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const { isOverflowing, measurementProps } = useScrollOverflow();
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
        {...measurementProps}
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
        ListFooterComponent={<ChatLink />}
        ListFooterComponentClassName="mt-auto"
      />
      <Footer hasDivider={isOverflowing}>
        <GuardedButton
          label={t("checklist.start")}
          disabledReason={openItems.length > 0 ? t("checklist.itemsLeft", { count: openItems.length }) : null}
          onPress={() => navigation.navigate("PermissionsCheck")}
        />
      </Footer>
      {isLeaveSheetOpen && <LeaveSheet onClose={() => setIsLeaveSheetOpen(false)} />}
    </Screen>
  );
}
