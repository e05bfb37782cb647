import { Dialog } from "radix-ui";
import type { ReactElement } from "react";
import { MdBrokenImage, MdImage } from "react-icons/md";

import { getThumbnailUrl } from "@/common/delivery/photo";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { BlobImage } from "./blob-image";
import { PhotoViewer } from "./photo-viewer";
import { usePhoto } from "./use-photo";

interface PhotoThumbnailProps {
  photoUrl: string;
  title: string;
  /** Sets the size, so that loading causes no layout shift. */
  className: string;
}

export function PhotoThumbnail({ photoUrl, title, className }: PhotoThumbnailProps): ReactElement {
  const { t } = useLocalization();
  const { data: thumbnail, isError } = usePhoto(getThumbnailUrl(photoUrl));
  const PlaceholderIcon = isError ? MdBrokenImage : MdImage;
  return (
    <Dialog.Root>
      <Dialog.Trigger
        aria-label={t("photo.open", { title })}
        className={mergeClasses(
          "flex shrink-0 cursor-zoom-in overflow-hidden rounded-xl border bg-fill transition hover:brightness-95",
          className,
        )}
      >
        {thumbnail ? (
          <BlobImage blob={thumbnail} alt="" className="size-full object-cover" />
        ) : (
          <PlaceholderIcon size={24} className="m-auto text-textSecondary" aria-hidden />
        )}
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Content
          aria-describedby={undefined}
          className="fixed inset-0 z-40 outline-none motion-safe:animate-fade-in"
        >
          <PhotoViewer photoUrl={photoUrl} title={title} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
