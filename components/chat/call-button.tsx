import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";

export function CallButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation("app");
  const { links } = useAppServices().device;
  const call = useAction(() => links.openDialer(phone));
  return <IconButton icon="call" label={t("chat.call")} onPress={call.mutate} />;
}
