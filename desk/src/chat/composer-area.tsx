import type { PropsWithChildren, ReactElement } from "react";
import { useDropzone } from "react-dropzone";
import { MdAddPhotoAlternate, MdLock } from "react-icons/md";

import type { Delivery } from "@/common/api";
import { hasEnded } from "@/common/delivery/status";
import { resizePhoto } from "@/desk/src/photos/resize-photo";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { DropOverlay } from "@/desk/src/ui/drop-overlay";
import { Notice } from "@/desk/src/ui/notice";
import { StepNote } from "@/desk/src/ui/step-item";
import { showToast } from "@/desk/src/ui/toast";

import { Composer } from "./composer";
import { updateDraft, useDraft } from "./drafts";
import { enqueueMessage, type MessageContent } from "./outbox";
import { PhraseBar } from "./phrase-bar";

const MAX_SOURCE_PHOTO_MB = 50;

interface ComposerAreaProps extends PropsWithChildren {
  delivery: Delivery;
  isChatOpen: boolean;
  onSend(): void;
}

/** Puts the composer below `children`, and accepts photos that are dropped on either. */
export function ComposerArea({ delivery, isChatOpen, onSend, children }: ComposerAreaProps): ReactElement {
  const { t, format } = useLocalization();
  const isReadOnly = hasEnded(delivery);
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDrop: attachPhotos,
    noClick: true,
    noKeyboard: true,
    noPaste: true,
    noDrag: isReadOnly,
  });

  async function attachPhotos(files: File[]): Promise<void> {
    for (const file of files) {
      if (file.size > MAX_SOURCE_PHOTO_MB * 1e6) {
        showToast(t("chat.fileTooLarge", { name: file.name, megabytes: MAX_SOURCE_PHOTO_MB }), "danger");
        continue;
      }
      await resizePhoto(file).then(
        (photo) => updateDraft(delivery.id, ({ photos }) => ({ photos: [...photos, photo] })),
        () => showToast(`${file.name}: ${format.t("error.photo_not_image")}`, "danger"),
      );
    }
  }

  function sendContent(content: MessageContent): void {
    enqueueMessage(delivery.id, content);
    onSend();
  }

  return (
    <div {...getRootProps({ className: "relative flex min-h-72 flex-1 flex-col" })}>
      {children}
      {isReadOnly ? (
        isChatOpen && <ReadOnlyNotice delivery={delivery} />
      ) : (
        <div className="space-y-2 border-t p-3">
          {isChatOpen && <PhraseBar onSelect={(phraseKey) => sendContent({ phraseKey })} />}
          <Composer
            deliveryId={delivery.id}
            onSend={sendContent}
            onPickPhoto={open}
            onPasteFiles={attachPhotos}
          />
        </div>
      )}
      <input {...getInputProps({ accept: "image/*", hidden: true })} />
      {isDragActive && <DropOverlay icon={MdAddPhotoAlternate} text={t("chat.dropPhoto")} />}
    </div>
  );
}

function ReadOnlyNotice({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useLocalization();
  const { text } = useDraft(delivery.id);
  return (
    <div className="border-t p-3">
      <Notice tone="textSecondary" icon={MdLock}>
        {delivery.cancelledAt ? t("chat.readOnlyCancelled") : t("chat.readOnlyUnloaded")}
      </Notice>
      <StepNote note={text && `${t("chat.notSent")}: ${text}`} />
    </div>
  );
}
