import type { ReactElement } from "react";
import { MdAcUnit, MdLocalShipping } from "react-icons/md";

import { HEADING_ARROW_PATH } from "@/desk/src/map/map-icons";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconTile } from "@/desk/src/ui/icon-tile";

const CARD_CLASSES = "absolute flex items-center gap-3 rounded-card border bg-surface p-3 pr-5 shadow-lg";

/** A decorative map with a truck on its route. */
export function RouteIllustration(): ReactElement {
  const { t, format } = useLocalization();
  return (
    <div
      aria-hidden
      className="relative m-3 hidden flex-1 overflow-hidden rounded-3xl border bg-mapLand lg:block"
    >
      <svg
        viewBox="0 0 700 900"
        preserveAspectRatio="xMidYMid slice"
        className="absolute size-full"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <path
          d="M700 520c-60 10-70 70-130 90s-60 90-130 110-90 60-100 110-40 60-50 70h410z"
          className="fill-mapWater"
        />
        <path
          d="M0 380l70 14 40-30 66 22 30 60 54 30 10 70 66 44 20 70 84 60M176 386l44-70 80-16 50-50 90 10 60-60 90 6 40-50 70-10M0 760l90-20 50 40 80-10 120 60"
          strokeWidth={1.5}
          className="stroke-mapBorder/60"
        />
        <path
          d="M110 680c70-10 60-110 120-140s80-40 120-80"
          strokeWidth={6}
          className="stroke-textSecondary"
        />
        <path d="M350 450c50-50 110-20 150-60s30-80 90-100" strokeWidth={6} className="stroke-brand" />
        <circle cx={110} cy={680} r={11} strokeWidth={5} className="fill-surface stroke-success" />
        <circle cx={590} cy={290} r={11} strokeWidth={5} className="fill-surface stroke-brand" />
        <circle cx={350} cy={450} r={44} className="fill-brand/20" />
        <circle cx={350} cy={450} r={24} strokeWidth={5} className="fill-brand stroke-onScrim" />
        <path
          d={HEADING_ARROW_PATH}
          transform="translate(350 450) rotate(48) scale(1.3) translate(-12 -12)"
          className="fill-onBrand"
        />
      </svg>
      <p className="absolute left-10 top-10 max-w-md text-balance text-4xl font-extrabold leading-tight tracking-tight">
        {t("signIn.tagline")}
      </p>
      <div className={`${CARD_CLASSES} left-1/2 top-1/2 mt-14`}>
        <IconTile icon={MdLocalShipping} tone="success" />
        <div>
          <p className="font-semibold">{format.t("status.IN_TRANSIT")}</p>
          <p className="text-[13px] text-textSecondary">{format.t("arrival.onTime")}</p>
        </div>
      </div>
      <div className={`${CARD_CLASSES} bottom-1/2 right-1/2 mb-14`}>
        <IconTile icon={MdAcUnit} tone="info" />
        <div>
          <p className="font-semibold">{format.t("weather.warning.ice_risk")}</p>
          <p className="text-[13px] text-textSecondary">{t("timeline.driverWarned")}</p>
        </div>
      </div>
    </div>
  );
}
