const SHORT_STEP_MINUTES = 15;
const LONG_STEP_MINUTES = 60;
/** Breaks are planned in quarter hours, and rests, from this length on, in hours. */
const LONG_STOP_MINUTES = 120;

/** An undefined duration is a stop without an end time. */
export function increaseStopDuration(minutes = 0): number {
  return minutes + (minutes < LONG_STOP_MINUTES ? SHORT_STEP_MINUTES : LONG_STEP_MINUTES);
}

export function decreaseStopDuration(minutes: number): number | undefined {
  const shorterMinutes = minutes - (minutes > LONG_STOP_MINUTES ? LONG_STEP_MINUTES : SHORT_STEP_MINUTES);
  return shorterMinutes > 0 ? shorterMinutes : undefined;
}
