import type { ClipboardEvent, KeyboardEvent, ReactElement } from "react";
import { MdAddAPhoto, MdClose, MdSend } from "react-icons/md";

import { countCharacters, MESSAGE_MAX_LENGTH } from "@/common/api/input-limits";
import { BlobImage } from "@/desk/src/photos/blob-image";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { INPUT_CLASSES } from "@/desk/src/ui/fields";
import { Notice } from "@/desk/src/ui/notice";

import { drafts, updateDraft, useDraft } from "./drafts";
import type { MessageContent } from "./outbox";

interface ComposerProps {
  deliveryId: string;
  onSend(content: MessageContent): void;
  onPickPhoto(): void;
  onPasteFiles(files: File[]): void;
}

export function Composer({ deliveryId, onSend, onPickPhoto, onPasteFiles }: ComposerProps): ReactElement {
  const { t, format } = useLocalization();
  const draft = useDraft(deliveryId);
  const text = draft.text.trim();
  const isTooLong = countCharacters(text) > MESSAGE_MAX_LENGTH;
  const canSend = !isTooLong && (text !== "" || draft.photos.length > 0);

  function sendDraft(): void {
    if (!canSend) return;
    const [firstPhoto, ...otherPhotos] = draft.photos;
    onSend({ text: text || undefined, photo: firstPhoto });
    for (const photo of otherPhotos) onSend({ photo });
    drafts.removeRecord(deliveryId);
  }

  function sendOnEnter(event: KeyboardEvent): void {
    if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  function attachPastedFiles(event: ClipboardEvent): void {
    const { files, types } = event.clipboardData;
    // Office programs add a picture of the copied text, which is not what the user means to paste.
    const isFormattedText = types.includes("text/plain") && types.includes("text/html");
    if (files.length === 0 || isFormattedText) return;
    event.preventDefault();
    onPasteFiles([...files]);
  }

  return (
    <>
      {draft.photos.length > 0 && (
        <AttachedPhotos
          photos={draft.photos}
          onRemove={(index) =>
            updateDraft(deliveryId, ({ photos }) => ({ photos: photos.toSpliced(index, 1) }))
          }
        />
      )}
      {isTooLong && <Notice tone="danger">{format.t("error.message_too_long")}</Notice>}
      <div className="flex items-end gap-1.5">
        <IconButton icon={MdAddAPhoto} label={t("chat.attachPhoto")} onClick={onPickPhoto} />
        <textarea
          rows={1}
          aria-label={t("chat.placeholder")}
          aria-invalid={isTooLong}
          placeholder={t("chat.placeholder")}
          className={`${INPUT_CLASSES} max-h-36 resize-none leading-[22px] [field-sizing:content]`}
          value={draft.text}
          onChange={(event) => updateDraft(deliveryId, () => ({ text: event.target.value }))}
          onKeyDown={sendOnEnter}
          onPaste={attachPastedFiles}
        />
        <IconButton
          variant={canSend ? "primary" : "secondary"}
          icon={MdSend}
          label={t("chat.send")}
          disabled={!canSend}
          onClick={sendDraft}
        />
      </div>
    </>
  );
}

function AttachedPhotos({
  photos,
  onRemove,
}: {
  photos: Blob[];
  onRemove(index: number): void;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <ul className="flex gap-2 overflow-x-auto">
      {photos.map((photo, index) => (
        <li key={index} className="relative shrink-0">
          <BlobImage
            blob={photo}
            alt={t("chat.attachedPhoto")}
            className="h-20 w-28 rounded-xl border object-cover"
          />
          <IconButton
            size="small"
            icon={MdClose}
            label={t("chat.removePhoto")}
            className="absolute right-1 top-1 min-h-6 w-6 rounded-full hover:bg-surface"
            onClick={() => onRemove(index)}
          />
        </li>
      ))}
    </ul>
  );
}
