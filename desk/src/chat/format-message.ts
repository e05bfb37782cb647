import type { ChatMessage } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";

type MessageContent = Partial<Pick<ChatMessage, "text" | "phraseKey">>;

/** A phrase in the reader's language, or the sender's own text; null for a photo without a caption. */
export function formatMessageText({ t }: FormatContext, { text, phraseKey }: MessageContent): string | null {
  return phraseKey ? t(`phrase.${phraseKey}`) : text || null;
}
