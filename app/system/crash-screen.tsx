import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StateView } from "@/components/ui/state-view";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation("app");
  return (
    <Screen>
      <StateView icon="build" tone="warning" title={t("crash.title")} message={t("crash.message")}>
        <Button label={t("crash.restart")} icon="refresh" onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  );
}
