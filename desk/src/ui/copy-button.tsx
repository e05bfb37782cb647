import { type ReactElement, useEffect } from "react";
import { MdCheck, MdContentCopy } from "react-icons/md";

import { useAction } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { Button, type ButtonProps } from "./button";

const FEEDBACK_DURATION_MS = 3_000;

export function CopyButton({ text, ...props }: { text: string } & ButtonProps): ReactElement {
  const { t } = useLocalization();
  const { mutate, isSuccess, reset } = useAction(() => navigator.clipboard.writeText(text));

  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(reset, FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  return (
    <Button icon={isSuccess ? MdCheck : MdContentCopy} onClick={() => mutate()} {...props}>
      {isSuccess ? t("action.copied") : t("action.copy")}
    </Button>
  );
}
