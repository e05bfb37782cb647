import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";
import { MdLinkOff } from "react-icons/md";
import { useParams } from "react-router";

import { getPublicTracking, type PublicTracking } from "@/common/api";
import { isFinalError } from "@/common/api/api-error";
import { publicClient } from "@/desk/src/api/public-client";
import { type DeliveryGeometry, DeliveryLayers, listCoordinates } from "@/desk/src/map/delivery-layers";
import { DeskMap } from "@/desk/src/map/desk-map";
import { LanguageSelect } from "@/desk/src/preferences/language-select";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { BrandLogo } from "@/desk/src/ui/brand-logo";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { ErrorNotice } from "@/desk/src/ui/notice";
import { QueryContent } from "@/desk/src/ui/query-content";

import { TrackingSummary } from "./tracking-summary";

const POLL_INTERVAL_MS = 10_000;

/** The public, read-only page behind a customer link. */
export function TrackingPage(): ReactElement {
  const { t } = useLocalization();
  const { token = "" } = useParams();
  const trackingQuery = useQuery({
    queryKey: ["public-tracking", token],
    queryFn: async () => (await getPublicTracking({ client: publicClient, path: { token } })).data,
    refetchInterval: ({ state }) => !isFinalError(state.error) && POLL_INTERVAL_MS,
    staleTime: 0,
  });
  return (
    <div className="flex min-h-dvh flex-col bg-background">
      <title>{`${t("customer.title")} · Kilopost`}</title>
      <header className="flex h-[60px] items-center justify-between px-4 md:px-6">
        <BrandLogo />
        <LanguageSelect />
      </header>
      <main className="flex flex-1 flex-col gap-3 px-4 pb-4 md:px-6 md:pb-6">
        {isFinalError(trackingQuery.error) ? (
          <EmptyState
            icon={MdLinkOff}
            title={t("customer.expiredTitle")}
            description={t("customer.expiredDescription")}
          />
        ) : (
          <QueryContent query={trackingQuery}>
            {(tracking) => (
              <>
                <ErrorNotice error={trackingQuery.error} />
                <div className="flex flex-1 flex-col gap-3 md:flex-row">
                  <TrackingSummary tracking={tracking} />
                  <TrackingMap tracking={tracking} />
                </div>
              </>
            )}
          </QueryContent>
        )}
      </main>
    </div>
  );
}

function TrackingMap({
  tracking: { routeLine, position, destination, status },
}: {
  tracking: PublicTracking;
}): ReactElement {
  const geometry = useMemo(
    (): DeliveryGeometry => ({
      routeLine,
      position,
      points: destination
        ? [{ ...destination, type: "task", radiusM: 0, state: status === "UNLOADED" ? "done" : "pending" }]
        : [],
    }),
    [routeLine, position, destination, status],
  );
  return (
    <div className="relative min-h-72 flex-1 overflow-hidden rounded-card border">
      <div className="absolute inset-0">
        <DeskMap subjectKey={String(position !== null)} subjectCoordinates={listCoordinates(geometry)}>
          <DeliveryLayers {...geometry} />
        </DeskMap>
      </div>
    </div>
  );
}
