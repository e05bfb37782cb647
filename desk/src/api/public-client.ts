import { queryOptions } from "@tanstack/react-query";

import { getPublicConfig } from "@/common/api";
import { createApiClient } from "@/common/api/api-client";
import { synchronizeClock } from "@/desk/src/live/use-now";

export const CLIENT_OPTIONS = { baseUrl: location.origin, timeoutMs: 20_000, onServerTime: synchronizeClock };
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export const publicClient = createApiClient(CLIENT_OPTIONS);

export const publicConfigQuery = queryOptions({
  queryKey: ["config"],
  queryFn: async () => (await getPublicConfig({ client: publicClient })).data,
  staleTime: "static",
});
