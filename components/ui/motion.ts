/** Reanimated skips each transition while the system's reduced motion setting is on. */
export const TRANSITION_DURATION_MS = 220;
