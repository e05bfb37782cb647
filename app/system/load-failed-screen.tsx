import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StateView } from "@/components/ui/state-view";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";

export function LoadFailedScreen(): ReactElement {
  const { t } = useTranslation("app");
  const services = useAppServices();
  const retry = useAction(() => services.retryLoad());
  return (
    <Screen>
      <StateView
        icon="sd-card-alert"
        tone="danger"
        title={t("loadFailed.title")}
        message={t("loadFailed.message")}
      >
        <Button label={t("general.retry")} icon="refresh" isBusy={retry.isPending} onPress={retry.mutate} />
      </StateView>
    </Screen>
  );
}
