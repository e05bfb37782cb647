import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { POLL_INTERVAL_MS } from "@/constants/sync";
import type { PhotoSize } from "@/lib/files/load-photo";

import { useAppServices } from "./app-context";

/** Resolves a `photoUrl` or `imageUrl`, queued or on the server, to a URI for an image component. */
export function usePhotoUri(photoUrl: string, size: PhotoSize): UseQueryResult<string> {
  const { loadPhotoUri } = useAppServices();
  return useQuery({
    queryKey: ["photo", photoUrl, size],
    queryFn: () => loadPhotoUri(photoUrl, size),
    staleTime: Infinity,
    // A queued photo's URL changes when its upload completes; the image stays visible meanwhile.
    placeholderData: keepPreviousData,
    refetchInterval: (query) => query.state.status === "error" && POLL_INTERVAL_MS,
  });
}
