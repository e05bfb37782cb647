import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/common/presentation/describe-error";
import type { HapticFeedback } from "@/lib/device/haptics";
import { StorageWriteError } from "@/lib/state/versioned-storage";

import { useAppServices } from "./app-context";
import { useToast } from "./use-toast";

interface ActionOptions {
  successFeedback?: HapticFeedback;
  /** Set it when the caller renders `errorText`; otherwise a failure shows as a toast. */
  hasInlineError?: boolean;
}

export type Action<Input, Result> = UseMutationResult<Result, Error, Input> & { errorText: string | null };

/** Runs a driver's action so that its failure is always shown and felt. */
export function useAction<Input = void, Result = unknown>(
  runAction: (input: Input) => Promise<Result> | Result,
  { successFeedback, hasInlineError = false }: ActionOptions = {},
): Action<Input, Result> {
  const { t } = useTranslation();
  const { haptics } = useAppServices().device;
  const showToast = useToast();
  const describeFailure = (error: Error): string =>
    error instanceof StorageWriteError ? t("general.saveFailed", { ns: "app" }) : describeError({ t }, error);
  const mutation = useMutation({
    mutationFn: async (input: Input) => runAction(input),
    // The input can be a password, which must not stay in the mutation cache.
    gcTime: 0,
    onSuccess: () => {
      if (successFeedback) haptics.playFeedback(successFeedback);
    },
    onError: (error) => {
      haptics.playFeedback("error");
      if (!hasInlineError) showToast({ icon: "error", tone: "danger", title: describeFailure(error) });
    },
  });
  return { ...mutation, errorText: mutation.error ? describeFailure(mutation.error) : null };
}
