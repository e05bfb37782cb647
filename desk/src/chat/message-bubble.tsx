import type { PropsWithChildren, ReactElement } from "react";
import { MdDelete, MdRefresh } from "react-icons/md";

import type { ChatMessage, Role } from "@/common/api";
import { isFinalError } from "@/common/api/api-error";
import { joinDetails } from "@/common/format/join-details";
import { formatClockTime } from "@/common/format/times";
import { describeError } from "@/common/presentation/describe-error";
import { BlobImage } from "@/desk/src/photos/blob-image";
import { PhotoThumbnail } from "@/desk/src/photos/photo-thumbnail";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";

import { formatMessageText } from "./format-message";
import { flushOutbox, outbox, type OutgoingMessage, useSendAttempts } from "./outbox";

const BUBBLE_CLASSES: Record<Role, { bubble: string; footer: string }> = {
  operator: { bubble: "self-end rounded-br-md bg-brand text-onBrand", footer: "text-onBrand/90" },
  driver: { bubble: "self-start rounded-bl-md bg-fill", footer: "text-textSecondary" },
};
const PHOTO_CLASSES = "h-40 w-56 min-w-full rounded-tile border-0";

export function SentBubble({ message, isRead }: { message: ChatMessage; isRead: boolean }): ReactElement {
  const { t, format } = useLocalization();
  const { senderRole, imageUrl } = message;
  const receipt = isRead ? t("chat.read") : t("chat.sent");
  const footer = joinDetails(
    message.late && t("chat.late"),
    formatClockTime(format, message.occurredAt),
    senderRole === "operator" && receipt,
  );
  return (
    <Bubble senderRole={senderRole} text={formatMessageText(format, message)} footer={footer}>
      {imageUrl && (
        <PhotoThumbnail
          photoUrl={imageUrl}
          title={t(`timeline.photoFrom.${senderRole}`)}
          className={PHOTO_CLASSES}
        />
      )}
    </Bubble>
  );
}

export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const { t, format } = useLocalization();
  const { error, uploadFraction } = useSendAttempts((attempts) => attempts[message.clientId]) ?? {};
  const progress = joinDetails(
    t("chat.sending"),
    uploadFraction !== undefined && t("figure.percent", { percent: Math.round(uploadFraction * 100) }),
  );
  return (
    <>
      <Bubble
        senderRole="operator"
        text={formatMessageText(format, message)}
        footer={error ? formatClockTime(format, message.createdAtMs) : progress}
      >
        {message.photo && (
          <BlobImage
            blob={message.photo}
            alt={t("chat.attachedPhoto")}
            className={`object-cover ${PHOTO_CLASSES}`}
          />
        )}
      </Bubble>
      {error !== undefined && (
        <div className="flex items-center justify-end gap-1">
          <p className="mr-1 text-right text-[13px] font-semibold text-danger">
            {joinDetails(t("chat.notSent"), isFinalError(error) && describeError(format, error))}
          </p>
          {!isFinalError(error) && (
            <IconButton size="small" icon={MdRefresh} label={t("action.retry")} onClick={flushOutbox} />
          )}
          <IconButton
            size="small"
            icon={MdDelete}
            label={t("chat.discard")}
            onClick={() => outbox.removeRecord(message.clientId)}
          />
        </div>
      )}
    </>
  );
}

function Bubble({
  senderRole,
  text,
  footer,
  children,
}: PropsWithChildren<{ senderRole: Role; text: string | null; footer: string }>): ReactElement {
  const classes = BUBBLE_CLASSES[senderRole];
  return (
    <div className={`max-w-[85%] rounded-button p-1 ${classes.bubble}`}>
      {children}
      <div className="flex flex-wrap items-baseline justify-end gap-x-2.5 px-2 py-1">
        {text && <p className="min-w-0 grow whitespace-pre-wrap break-words">{text}</p>}
        <p className={`text-[11px] ${classes.footer}`}>{footer}</p>
      </div>
    </div>
  );
}
