import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PictureThumbnail } from "@/components/photo/picture-thumbnail";
import { ErrorBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { TopOverlay } from "@/components/ui/top-overlay";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRejections } from "@/hooks/use-delivery";
import { useInterruptedDraft } from "@/hooks/use-interrupted-draft";
import { useSession } from "@/hooks/use-session";
import type { InterruptedDraft } from "@/lib/chat/interrupted-drafts";

import { QuotedText } from "./quoted-text";

/** Offers to send or discard the next interrupted draft. */
export function InterruptedDraftNotice(): ReactElement | null {
  const draft = useInterruptedDraft();
  return draft && <DraftCard key={draft.picture?.uri ?? draft.text} draft={draft} />;
}

/**
 * The notice during a delivery, as after an expired session; the screens of an ended delivery include it themselves.
 * It waits for RejectionNotice, which has the same position.
 */
export function InterruptedDraftOverlay(): ReactElement | null {
  const draft = useInterruptedDraft();
  const rejections = useRejections();
  const { hasActiveDelivery } = useSession();
  if (!draft || !hasActiveDelivery || rejections.length > 0) return null;
  return (
    <TopOverlay>
      <InterruptedDraftNotice />
    </TopOverlay>
  );
}

function DraftCard({ draft }: { draft: InterruptedDraft }): ReactElement {
  const { t } = useTranslation("app");
  const { interruptedDrafts } = useAppServices();
  const { hasActiveDelivery } = useSession();
  const discard = useAction(() => interruptedDrafts.discardDraft(draft));
  const send = useAction(() => interruptedDrafts.sendDraft(draft), {
    successFeedback: "success",
    hasInlineError: true,
  });
  useAnnouncement(t("draft.title"));

  return (
    <Card className="gap-1 border-brand pt-1">
      <ListRow
        appearance={draft.picture ? undefined : { icon: "edit", tone: "brandText" }}
        title={t("draft.title")}
        detail={t(hasActiveDelivery ? "draft.unsent" : "chat.readOnlyMessage")}
        trailing={draft.picture && <PictureThumbnail picture={draft.picture} />}
      />
      {draft.text ? <QuotedText text={draft.text} /> : null}
      <View className="gap-3">
        {send.errorText !== null && <ErrorBanner title={send.errorText} />}
        <View className="flex-row gap-3">
          <Button
            label={t("discard.confirm")}
            variant="secondary"
            isCompact
            isDisabled={send.isPending}
            className="flex-1 px-2"
            onPress={discard.mutate}
          />
          <Button
            label={t("chat.send")}
            isCompact
            isBusy={send.isPending}
            className="flex-1 px-2"
            onPress={send.mutate}
          />
        </View>
      </View>
    </Card>
  );
}
