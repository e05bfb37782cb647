import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useTrackingHealth } from "@/hooks/use-trip";

export function UnsentDataBanner(): ReactElement | null {
  const { t } = useTranslation("app");
  const { queuedCount } = useTrackingHealth();
  if (queuedCount === 0) return null;
  return (
    <Banner
      icon="cloud-upload"
      tone="warning"
      title={t("unsent.title", { count: queuedCount })}
      message={t("unsent.message")}
    />
  );
}
