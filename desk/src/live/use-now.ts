import { create } from "zustand";

const TICK_INTERVAL_MS = 10_000;

/** The current time in milliseconds, from one timer, so that every displayed age advances together. */
export const useNow = create<number>(() => Date.now());

setInterval(() => useNow.setState(Date.now()), TICK_INTERVAL_MS);
