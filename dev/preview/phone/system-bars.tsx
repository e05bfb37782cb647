import type { ReactElement } from "react";
import { createPortal } from "react-dom";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import type { AppServices } from "@/lib/create-app-services";

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: "short" });

/** Draws a status bar and a home indicator over the safe-area insets, so that content under them is noticed. */
export function SystemBars({ store }: Pick<AppServices, "store">): ReactElement {
  const time = useStore(store, (state) => TIME_FORMAT.format(state.nowMs));
  const isOnline = useStore(store, (state) => state.isOnline);
  const isUnplugged = useStore(store, (state) => state.isUnplugged);
  return createPortal(
    <div aria-hidden className="pointer-events-none fixed inset-0 z-[10000] text-white mix-blend-difference">
      <div className="flex h-[var(--inset-top)] items-center gap-1 px-7 text-sm font-semibold">
        <span className="flex-1">{time}</span>
        <Icon name={isOnline ? "signal-cellular-alt" : "airplanemode-active"} color="onScrim" size={16} />
        <Icon name={isUnplugged ? "battery-std" : "battery-charging-full"} color="onScrim" size={16} />
      </div>
      <div className="absolute inset-x-0 bottom-1.5 mx-auto h-1 w-32 rounded-full bg-white/80" />
    </div>,
    document.body,
  );
}
