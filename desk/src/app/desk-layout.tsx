import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { MdAdd } from "react-icons/md";
import { Link, NavLink, Outlet } from "react-router";

import { AccountMenu } from "@/desk/src/account/account-menu";
import { useFleetCounts } from "@/desk/src/api/fleet-queries";
import { useCurrentUser } from "@/desk/src/api/session";
import { drafts } from "@/desk/src/chat/drafts";
import { flushOutbox, outbox } from "@/desk/src/chat/outbox";
import { ConnectionBadge, useConnectionState } from "@/desk/src/live/connection-state";
import { useLiveUpdates } from "@/desk/src/live/use-live-updates";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { CountBadge } from "@/desk/src/ui/badge";
import { BrandLogo } from "@/desk/src/ui/brand-logo";
import { ButtonLink } from "@/desk/src/ui/button";
import { useNavigationGuard } from "@/desk/src/ui/unsaved-input";

export function DeskLayout(): ReactElement {
  const { t } = useLocalization();
  const userId = useCurrentUser().id;
  const { data: counts } = useFleetCounts();
  const connectionState = useConnectionState(useLiveUpdates());
  useNavigationGuard();

  useEffect(() => {
    void drafts.loadRecords(userId);
    void outbox.loadRecords(userId).then(flushOutbox);
  }, [userId]);

  return (
    <div className="flex h-dvh min-w-[720px] flex-col">
      <header className="flex h-[60px] shrink-0 items-center gap-3 border-b px-4">
        <Link to="/deliveries" className="rounded-lg lg:mr-6">
          <BrandLogo nameClassName="max-lg:sr-only" />
        </Link>
        <nav className="mr-auto flex">
          <NavigationLink to="/deliveries">{t("navigation.deliveries")}</NavigationLink>
          <NavigationLink to="/problems">
            {t("navigation.problems")} <CountBadge count={counts?.unacknowledgedProblems} />
          </NavigationLink>
          <NavigationLink to="/team">{t("navigation.team")}</NavigationLink>
        </nav>
        <ConnectionBadge state={connectionState} />
        <ButtonLink to="/deliveries/new" variant="primary" icon={MdAdd}>
          {t("navigation.newDelivery")}
        </ButtonLink>
        <AccountMenu />
      </header>
      {connectionState === "lost" && (
        <p
          role="alert"
          className="border-b border-warning/30 bg-warning/12 px-4 py-2 text-center text-[13px] font-medium text-warning"
        >
          {t("connection.lostDescription")}
        </p>
      )}
      <main className="relative flex min-h-0 flex-1">
        <Outlet />
      </main>
    </div>
  );
}

function NavigationLink({ to, children }: PropsWithChildren<{ to: string }>): ReactElement {
  return (
    <NavLink
      to={to}
      className="flex min-h-9 items-center gap-1.5 rounded-[10px] px-3 font-semibold text-textSecondary transition hover:text-text aria-[current=page]:bg-brand/7 aria-[current=page]:text-brandText"
    >
      {children}
    </NavLink>
  );
}
