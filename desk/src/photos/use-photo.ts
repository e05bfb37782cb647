import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createApiClient } from "@/common/api/api-client";
import { CLIENT_OPTIONS, FILE_TRANSFER_TIMEOUT_MS } from "@/desk/src/api/public-client";
import { tokenSource } from "@/desk/src/api/session";

// A photo from the browser's cache has an old Date header, which must not set the clock.
const client = createApiClient({ ...CLIENT_OPTIONS, tokenSource, onServerTime: undefined });

/** Fetches a photo with the Bearer header, which an `img` element cannot send. */
export function usePhoto(url: string): UseQueryResult<Blob> {
  return useQuery({
    queryKey: ["photo", url],
    queryFn: async () =>
      (
        await client.get<{ 200: Blob }, unknown, true>({
          url,
          responseType: "blob",
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        })
      ).data,
    staleTime: "static",
  });
}
