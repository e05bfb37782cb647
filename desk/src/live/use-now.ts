import { create } from "zustand";

const TICK_INTERVAL_MS = 10_000;

/** The server's time in milliseconds, from one timer, so that every displayed age advances together. */
export const useNow = create<number>(() => Date.now());

let clockOffsetMs = 0;

/** Keeps ages and overrun stops correct on a computer whose clock is wrong. */
export function synchronizeClock(serverTimeMs: number): void {
  clockOffsetMs = serverTimeMs - Date.now();
  if (Math.abs(serverTimeMs - useNow.getState()) > TICK_INTERVAL_MS) useNow.setState(serverTimeMs);
}

setInterval(() => useNow.setState(Date.now() + clockOffsetMs), TICK_INTERVAL_MS);
