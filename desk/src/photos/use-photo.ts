import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { FILE_TRANSFER_TIMEOUT_MS } from "@/desk/src/api/public-client";
import { client } from "@/desk/src/api/session";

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
