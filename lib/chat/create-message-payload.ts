import type { PhraseKey } from "@/common/api";
import { countCharacters, MESSAGE_MAX_LENGTH } from "@/common/api/input-limits";
import type { Picture } from "@/lib/device/photos";
import type { CommandPayload } from "@/lib/outbox/command";
import { createLocalError } from "@/lib/runtime/local-error";

export interface MessageContent {
  text?: string;
  phraseKey?: PhraseKey;
  picture?: Picture;
}

/** Throws for content that the server would refuse. */
export function createMessagePayload({
  text: typedText = "",
  phraseKey,
  picture,
}: MessageContent): CommandPayload {
  const text = typedText.trim();
  if (!text && !phraseKey && !picture) {
    throw createLocalError("message_empty", "message has no text, phraseKey or picture", 400);
  }
  const characterCount = countCharacters(text);
  if (characterCount > MESSAGE_MAX_LENGTH) {
    throw createLocalError("message_too_long", `text has ${characterCount} characters`, 400);
  }
  return { kind: "message", text: text || null, phraseKey: phraseKey ?? null };
}
