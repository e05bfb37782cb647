import { create } from "zustand";

const IDLE_TIMEOUT_MS = 60_000;
const INPUT_EVENT_TYPES = ["keydown", "pointerdown", "pointermove", "wheel"];

/** True while this browser tab has the focus and had input within IDLE_TIMEOUT_MS. */
export const useIsUserActive = create<boolean>(() => false);

let idleTimer: ReturnType<typeof setTimeout> | undefined;

function updateActivity(): void {
  useIsUserActive.setState(document.hasFocus());
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => useIsUserActive.setState(false), IDLE_TIMEOUT_MS);
}

for (const type of ["focus", "blur", ...INPUT_EVENT_TYPES]) window.addEventListener(type, updateActivity);
updateActivity();
