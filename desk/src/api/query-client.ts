import { QueryClient } from "@tanstack/react-query";

import { isFinalError, isUnauthorizedError } from "@/common/api/api-error";

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" turns an offline request into a visible error; the default pauses it without feedback.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && !isFinalError(error) && !isUnauthorizedError(error),
    },
    mutations: { networkMode: "always" },
  },
});
