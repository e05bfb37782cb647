import createPanzoom, { type PanzoomObject } from "@panzoom/panzoom";
import { Dialog } from "radix-ui";
import { type KeyboardEvent, type ReactElement, useCallback, useRef } from "react";
import { MdClose, MdDownload, MdZoomIn, MdZoomOut } from "react-icons/md";

import { saveFile } from "@/desk/src/api/downloads";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { ErrorState } from "@/desk/src/ui/query-content";

import { BlobImage } from "./blob-image";
import { usePhoto } from "./use-photo";

const PAN_OFFSETS_PX: Record<string, [x: number, y: number]> = {
  ArrowLeft: [40, 0],
  ArrowRight: [-40, 0],
  ArrowUp: [0, 40],
  ArrowDown: [0, -40],
};

/** The content of a full-screen dialog. Buttons, wheel and pinch zoom; dragging and the arrow keys pan. */
export function PhotoViewer({ photoUrl, title }: { photoUrl: string; title: string }): ReactElement {
  const { t } = useLocalization();
  const photoQuery = usePhoto(photoUrl);
  const photo = photoQuery.data;
  const panzoomRef = useRef<PanzoomObject>(null);

  const attachPanzoom = useCallback((element: HTMLDivElement) => {
    const panzoom = createPanzoom(element, { minScale: 1, maxScale: 6, step: 0.5, contain: "outside" });
    element.addEventListener("wheel", panzoom.zoomWithWheel);
    panzoomRef.current = panzoom;
    return () => {
      element.removeEventListener("wheel", panzoom.zoomWithWheel);
      panzoom.destroy();
    };
  }, []);

  function panWithKeyboard(event: KeyboardEvent): void {
    const offset = PAN_OFFSETS_PX[event.key];
    if (offset) panzoomRef.current?.pan(...offset, { relative: true });
  }

  return (
    <div className="flex size-full flex-col bg-background" onKeyDown={panWithKeyboard}>
      <div className="flex h-[60px] shrink-0 items-center gap-2 border-b bg-surface px-4">
        <Dialog.Title className="flex-1 truncate text-base font-bold">{title}</Dialog.Title>
        <IconButton icon={MdZoomIn} label={t("map.zoomIn")} onClick={() => panzoomRef.current?.zoomIn()} />
        <IconButton icon={MdZoomOut} label={t("map.zoomOut")} onClick={() => panzoomRef.current?.zoomOut()} />
        {photo && (
          <IconButton
            icon={MdDownload}
            label={t("photo.download")}
            onClick={() => saveFile(photo, "kilopost-photo.jpg")}
          />
        )}
        <Dialog.Close asChild>
          <IconButton icon={MdClose} label={t("action.close")} />
        </Dialog.Close>
      </div>
      {photoQuery.isError ? (
        <ErrorState query={photoQuery} />
      ) : (
        <div className="min-h-0 flex-1 bg-scrim">
          <div ref={attachPanzoom} className="flex size-full">
            {photo ? (
              <BlobImage blob={photo} alt={title} className="size-full object-scale-down" />
            ) : (
              <p className="m-auto text-onScrim">{t("state.loading")}</p>
            )}
          </div>
        </div>
      )}
    </div>
  );
}
