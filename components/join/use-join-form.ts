import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionError, hasErrorCode } from "@/common/api/api-error";
import { isValidDeliveryCode } from "@/common/delivery/delivery-code";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";

interface JoinFailure {
  title: string;
  message?: string;
  isCodeAtFault: boolean;
}

interface JoinForm {
  code: string;
  changeCode: (code: string) => void;
  /** Also puts `code` into the field, so that a scanned or linked code shows beside its error. */
  submitCode: (code: string) => void;
  isPending: boolean;
  failure: JoinFailure | null;
}

export function useJoinForm(): JoinForm {
  const { t } = useTranslation(["app", "common"]);
  const { delivery } = useAppServices();
  const [code, setCode] = useState("");
  const [isMalformed, setIsMalformed] = useState(false);
  const join = useAction((value: string) => delivery.joinDelivery(value), {
    successFeedback: "success",
    hasInlineError: true,
  });

  function changeCode(value: string): void {
    setCode(value);
    setIsMalformed(false);
    if (join.isError) join.reset();
  }

  function submitCode(value: string): void {
    if (join.isPending) return;
    changeCode(value);
    if (isValidDeliveryCode(value)) join.mutate(value);
    else setIsMalformed(true);
  }

  const failure = isMalformed
    ? { title: t("common:error.code_invalid"), isCodeAtFault: true }
    : describeJoinFailure(t, join.error, join.errorText);
  return { code, changeCode, submitCode, isPending: join.isPending, failure };
}

function describeJoinFailure(
  t: TFunction<["app", "common"]>,
  error: unknown,
  errorText: string | null,
): JoinFailure | null {
  if (errorText === null) return null;
  if (hasErrorCode(error, "code_not_found"))
    return { title: `${errorText}.`, message: t("codeEntry.notFoundAdvice"), isCodeAtFault: true };
  if (hasErrorCode(error, "code_in_use"))
    return { title: `${errorText}.`, message: t("codeEntry.inUseAdvice"), isCodeAtFault: true };
  return {
    title: error instanceof ConnectionError ? t("codeEntry.offline") : errorText,
    isCodeAtFault: false,
  };
}
