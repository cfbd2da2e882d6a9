export const CLOCK_SPEEDS = [1, 10, 60] as const;
export type ClockSpeed = (typeof CLOCK_SPEEDS)[number];

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

/** Real time is counted in sixtieths of a ms, so a pump ms is a whole number at every speed. */
export const BEATS_PER_REAL_MS = 60;

export interface Clock {
  /** Real time × speed: volumes, the battery and holds run on it. */
  pumpMs: number;
  /** SILENCE and the "Check line" delay run on real time. */
  realBeats: number;
  speed: ClockSpeed;
}

export function beatsPerPumpMs(clock: Clock): number {
  return BEATS_PER_REAL_MS / clock.speed;
}

export function realMsOf(clock: Clock): number {
  return Math.floor(clock.realBeats / BEATS_PER_REAL_MS);
}

/** The pump time that passes, at the present speed, until the real clock reads `realMs`. */
export function pumpMsUntilReal(clock: Clock, realMs: number): number {
  return Math.ceil((realMs * BEATS_PER_REAL_MS - clock.realBeats) / beatsPerPumpMs(clock));
}
