import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { createRefetchScheduler } from "./refetch-scheduler";

function observeQuery(responseDelayMs = 0) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(() => new Promise<number>((resolve) => setTimeout(resolve, responseDelayMs, 1)));
  const observer = new QueryObserver(queryClient, {
    queryKey: ["fleet", "counts"],
    queryFn,
    initialData: 0,
    staleTime: Infinity,
  });
  observer.subscribe(() => {});
  return { queryFn, observer, scheduleRefetch: createRefetchScheduler(queryClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("createRefetchScheduler", () => {
  it("refetches within 100 ms of a single change", async () => {
    const { queryFn, scheduleRefetch } = observeQuery();

    scheduleRefetch(["fleet"]);
    await jest.advanceTimersByTimeAsync(100);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it("refetches 5 times for 1,000 changes in 10 s", async () => {
    const { queryFn, scheduleRefetch } = observeQuery();

    for (let index = 0; index < 1_000; index++) {
      scheduleRefetch(["fleet"]);
      await jest.advanceTimersByTimeAsync(10);
    }

    expect(queryFn).toHaveBeenCalledTimes(5);
  });

  it("refetches after a response that was in flight during the change", async () => {
    const { queryFn, observer, scheduleRefetch } = observeQuery(3_000);
    void observer.refetch();

    scheduleRefetch(["fleet"]);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(queryFn).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(2_000);
    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});
