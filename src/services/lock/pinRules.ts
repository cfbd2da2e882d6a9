export const PIN_LENGTH = 4;
const FORGOTTEN_PIN_WAIT_MS = 3_600_000;

const TRIES_WITHOUT_WAIT = 5;
const WAIT_STEP_MS = 30_000;

/** What the lock keeps across restarts. Times are wall times. */
export interface PinRecord {
  pinHash: string | null;
  /** Wrong tries since the right PIN was last typed. */
  wrongPins: number;
  lastWrongPinAt: number | null;
  /** When "Forgot PIN" was pressed. */
  pinForgottenAt: number | null;
  /** When "Forgot PIN" cleared the PIN, until the instructor has been told. */
  pinClearedAt: number | null;
}

/** Picks the record out of the settings that hold it. */
export function pinRecordOf(settings: PinRecord): PinRecord {
  const { pinHash, wrongPins, lastWrongPinAt, pinForgottenAt, pinClearedAt } = settings;
  return { pinHash, wrongPins, lastWrongPinAt, pinForgottenAt, pinClearedAt };
}

/** The record for a PIN that has just been set, removed (null) or typed right. */
export function freshRecord(pinHash: string | null): PinRecord {
  return { pinHash, wrongPins: 0, lastWrongPinAt: null, pinForgottenAt: null, pinClearedAt: null };
}

export function afterWrongPin(record: PinRecord, now: number): PinRecord {
  return { ...record, wrongPins: record.wrongPins + 1, lastWrongPinAt: now };
}

/** A second press does not start the hour again. */
export function afterForgotPin(record: PinRecord, now: number): PinRecord {
  return { ...record, pinForgottenAt: record.pinForgottenAt ?? now };
}

/** The wait grows by equal steps, so a learner who guesses cannot shut the instructor out for long. */
export function nextTryAt({ wrongPins, lastWrongPinAt }: PinRecord): number | null {
  if (lastWrongPinAt === null || wrongPins < TRIES_WITHOUT_WAIT) return null;
  return lastWrongPinAt + (wrongPins - TRIES_WITHOUT_WAIT + 1) * WAIT_STEP_MS;
}

export function mayTry(record: PinRecord, now: number): boolean {
  return now >= (nextTryAt(record) ?? now);
}

export function pinClearsAt({ pinForgottenAt }: PinRecord): number | null {
  return pinForgottenAt === null ? null : pinForgottenAt + FORGOTTEN_PIN_WAIT_MS;
}

/**
 * The record as it stands now: the same object if time has changed nothing. When the device's clock
 * has been set back, a wait starts again instead of lasting until the clock catches up.
 */
export function recordAt(record: PinRecord, now: number): PinRecord {
  const clearsAt = pinClearsAt(record);
  if (clearsAt !== null && clearsAt <= now) return { ...freshRecord(null), pinClearedAt: clearsAt };

  let current = record;
  for (const start of ['lastWrongPinAt', 'pinForgottenAt'] as const) {
    if ((record[start] ?? now) > now) current = { ...current, [start]: now };
  }
  return current;
}
