import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { Navigate, Route, Routes, useLocation } from "react-router";

import { AccountPage } from "@/desk/src/account/account-page";
import { InvitationPage } from "@/desk/src/account/invitation-page";
import { PasswordResetPage } from "@/desk/src/account/password-reset-page";
import { SessionExpiredDialog } from "@/desk/src/account/session-expired-dialog";
import { SignInPage } from "@/desk/src/account/sign-in-page";
import { tokenSource, useSession } from "@/desk/src/api/session";
import { DeliveriesPage } from "@/desk/src/deliveries/deliveries-page";
import { EditDeliveryPage, NewDeliveryPage } from "@/desk/src/editor/editor-pages";
import { ProblemsPage } from "@/desk/src/problems/problems-page";
import { TeamPage } from "@/desk/src/team/team-page";
import { ConfirmationHost } from "@/desk/src/ui/confirmation";
import { ErrorState } from "@/desk/src/ui/query-content";
import { ToastHost } from "@/desk/src/ui/toast";

import { DeskLayout } from "./desk-layout";
import { StartupPage } from "./fallback-pages";
import { NotFoundPage } from "./not-found-page";

export function DeskRoutes(): ReactElement {
  const status = useSession((session) => session.status);
  if (status === "unknown") return <SessionRestore />;
  if (status === "replaced") return <DeskRestart />;
  return (
    <>
      <Routes>
        <Route path="sign-in" element={<SignInPage />} />
        <Route path="password-reset" element={<PasswordResetPage />} />
        <Route path="invitation" element={<InvitationPage />} />
        <Route element={status === "signedOut" ? <SignInRedirect /> : <DeskLayout />}>
          <Route index element={<Navigate to="/deliveries" replace />} />
          <Route path="deliveries/new" element={<NewDeliveryPage />} />
          <Route path="deliveries/:deliveryId/duplicate" element={<NewDeliveryPage />} />
          <Route path="deliveries/:deliveryId/edit" element={<EditDeliveryPage />} />
          <Route path="deliveries/:deliveryId?/:section?" element={<DeliveriesPage />} />
          <Route path="problems" element={<ProblemsPage />} />
          <Route path="team" element={<TeamPage />} />
          <Route path="account" element={<AccountPage />} />
          <Route path="*" element={<NotFoundPage />} />
        </Route>
      </Routes>
      {status === "expired" && <SessionExpiredDialog />}
      <ConfirmationHost />
      <ToastHost />
    </>
  );
}

/** Tries the refresh cookie. Success and refusal both set the session's status, which unmounts this page. */
function SessionRestore(): ReactElement {
  const sessionQuery = useQuery({
    queryKey: ["session"],
    queryFn: tokenSource.refreshAccessToken,
    gcTime: 0,
  });
  if (sessionQuery.errorUpdateCount === 0) return <StartupPage />;
  return (
    <main className="flex h-dvh">
      <ErrorState query={sessionQuery} />
    </main>
  );
}

/** Loads the desk anew, which discards everything that the previous operator left in memory. */
function DeskRestart(): ReactElement {
  useEffect(() => location.replace(import.meta.env.BASE_URL), []);
  return <StartupPage />;
}

function SignInRedirect(): ReactElement {
  const { pathname, search } = useLocation();
  return <Navigate to="/sign-in" state={{ returnPath: pathname + search }} replace />;
}
