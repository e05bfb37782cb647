import { Tabs } from "radix-ui";
import type { ReactElement, ReactNode } from "react";
import { MdClose, MdSearchOff } from "react-icons/md";
import { useNavigate } from "react-router";

import type { Delivery } from "@/common/api";
import { isFinalError } from "@/common/api/api-error";
import { useDelivery, useMessages } from "@/desk/src/api/delivery-queries";
import { ChatTab } from "@/desk/src/chat/chat-tab";
import { ComposerArea } from "@/desk/src/chat/composer-area";
import { selectUnreadMessages } from "@/desk/src/chat/use-read-mark";
import { useDeliveryPath } from "@/desk/src/deliveries/use-delivery-path";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { StopsTab } from "@/desk/src/stops/stops-tab";
import { TimelineTab } from "@/desk/src/timeline/timeline-tab";
import { CountBadge } from "@/desk/src/ui/badge";
import { IconButton } from "@/desk/src/ui/button";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { QueryContent } from "@/desk/src/ui/query-content";

import { ChecklistTab } from "./checklist-tab";
import { CodeDialog } from "./code-dialog";
import { DeliverySummary } from "./delivery-summary";

const TAB_NAMES = ["timeline", "chat", "stops", "checklist"] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_COMPONENTS: Record<TabName, (props: { delivery: Delivery }) => ReactNode> = {
  timeline: TimelineTab,
  chat: ChatTab,
  stops: StopsTab,
  checklist: ChecklistTab,
};

interface DeliveryPanelProps {
  deliveryId: string;
  /** A tab's name, or `code` for the code dialog. */
  section?: string;
}

export function DeliveryPanel({ deliveryId, section }: DeliveryPanelProps): ReactElement {
  const { t } = useLocalization();
  const navigate = useNavigate();
  const getDeliveryPath = useDeliveryPath();
  const deliveryQuery = useDelivery(deliveryId);
  const activeTab = TAB_NAMES.find((name) => name === section) ?? "timeline";

  function openSection(name?: string): void {
    void navigate(getDeliveryPath(deliveryId, name), { replace: true });
  }

  return (
    <section
      aria-label={t("detail.label")}
      // The panel covers the map or the list, because resizing a WebGL canvas blocks the main thread.
      className="absolute inset-y-0 z-20 flex w-[420px] flex-col overflow-y-auto bg-surface max-[1179px]:border-r min-[1180px]:right-0 min-[1180px]:border-l"
    >
      <IconButton
        size="small"
        variant="ghost"
        icon={MdClose}
        label={t("detail.close")}
        className="absolute right-2.5 top-3.5 z-10"
        onClick={() => navigate(getDeliveryPath())}
      />
      {isFinalError(deliveryQuery.error) ? (
        <EmptyState
          icon={MdSearchOff}
          title={t("detail.notFoundTitle")}
          description={t("state.notFoundDescription")}
        />
      ) : (
        <QueryContent query={deliveryQuery}>
          {(delivery) => (
            <>
              <DeliverySummary
                delivery={delivery}
                isChatOpen={activeTab === "chat"}
                onShowCode={() => openSection("code")}
              />
              <ComposerArea
                delivery={delivery}
                isChatOpen={activeTab === "chat"}
                onSend={() => openSection("chat")}
              >
                <DeliveryTabs delivery={delivery} activeTab={activeTab} onTabChange={openSection} />
              </ComposerArea>
              {section === "code" && <CodeDialog delivery={delivery} onClose={() => openSection()} />}
            </>
          )}
        </QueryContent>
      )}
    </section>
  );
}

interface DeliveryTabsProps {
  delivery: Delivery;
  activeTab: TabName;
  onTabChange(name: string): void;
}

function DeliveryTabs({ delivery, activeTab, onTabChange }: DeliveryTabsProps): ReactElement {
  const { t } = useLocalization();
  const { data: messages = [] } = useMessages(delivery.id);
  const badgeCounts: Partial<Record<TabName, number>> = {
    timeline: delivery.problems.filter((problem) => !problem.resolvedAt && !problem.acknowledgedAt).length,
    chat: selectUnreadMessages(delivery, messages).length,
  };
  const ActiveTab = TAB_COMPONENTS[activeTab];
  return (
    <Tabs.Root value={activeTab} onValueChange={onTabChange} className="flex min-h-0 flex-1 flex-col">
      <Tabs.List className="flex gap-1 border-b px-2">
        {TAB_NAMES.map((name) => (
          <Tabs.Trigger
            key={name}
            value={name}
            className="group rounded-lg px-2 font-semibold text-textSecondary -outline-offset-2 hover:text-text data-[state=active]:text-text"
          >
            <span className="-mb-px flex min-h-10 items-center gap-1.5 whitespace-nowrap border-b-2 border-transparent group-data-[state=active]:border-brand">
              {t(`detail.tab.${name}`)} <CountBadge count={badgeCounts[name]} />
            </span>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      <Tabs.Content
        key={activeTab}
        value={activeTab}
        className="relative flex min-h-0 flex-1 flex-col overflow-y-auto -outline-offset-2"
      >
        <ActiveTab delivery={delivery} />
      </Tabs.Content>
    </Tabs.Root>
  );
}
