import type { ReactElement } from "react";
import { MdErrorOutline } from "react-icons/md";

import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { BrandLogo } from "@/desk/src/ui/brand-logo";
import { Button } from "@/desk/src/ui/button";
import { EmptyState } from "@/desk/src/ui/empty-state";

export function StartupPage(): ReactElement {
  return (
    <main className="grid h-dvh place-items-center motion-safe:animate-pulse" aria-busy>
      <BrandLogo />
    </main>
  );
}

export function CrashPage(): ReactElement {
  const { t } = useLocalization();
  return (
    <main className="flex h-dvh">
      <EmptyState
        icon={MdErrorOutline}
        tone="danger"
        title={t("state.crashTitle")}
        description={t("state.crashDescription")}
      >
        <Button variant="primary" onClick={() => location.reload()}>
          {t("action.reload")}
        </Button>
      </EmptyState>
    </main>
  );
}
