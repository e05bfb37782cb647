import { type ReactElement, useCallback } from "react";

export function BlobImage({
  blob,
  alt,
  className,
}: {
  blob: Blob;
  alt: string;
  className: string;
}): ReactElement {
  const attachSource = useCallback(
    (image: HTMLImageElement) => {
      const objectUrl = URL.createObjectURL(blob);
      image.setAttribute("src", objectUrl);
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );
  return <img ref={attachSource} alt={alt} className={className} draggable={false} />;
}
