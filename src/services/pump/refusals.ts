import type { Cause } from './alarms';
import type { EntryFault } from './entry';
import type { LimitBreach } from './guardrails';

/** In kg, mL/h, mL, mL, minutes and minutes. */
export type RangedField = 'weight' | 'rate' | 'vtbi' | 'bolusVolume' | 'duration' | 'hold';

type PlainRefusal =
  | EntryFault
  | 'noModule'
  | 'selectChannel'
  /** A keypad key on a step that takes no number. */
  | 'nothingToType'
  | 'nothingToClear'
  | 'nothingToCancel'
  /** ENTER on an empty field. */
  | 'typeValue'
  /** ENTER or START before the step on the display is done. */
  | 'finishStep'
  | 'confirmFirst'
  | 'pressStart'
  | 'pressRestart'
  | 'notProgrammed'
  | 'notRunning'
  | 'alreadyRunning'
  | 'alreadyOff'
  | 'noAlarm'
  /** "Stop the channel first." */
  | 'stopFirst'
  /** The scenario has left this hook empty, and there are spares to choose from. */
  | 'hangFirst'
  /** A bag for a syringe module, or the other way round. */
  | 'doesNotFit'
  /** "Check line" before the scenario's delay has passed. */
  | 'stillChecking'
  | 'bolusNotAllowed'
  | 'secondaryOnSyringe'
  /** A secondary would interrupt a drug, so the primary must be a fluid. */
  | 'secondaryOnDrug'
  | 'secondaryNotIntermittent'
  | 'bolusRunning'
  | 'secondaryRunning'
  /** A row, soft key or bedside action that is not on offer now. */
  | 'notAvailable';

/** Why a key or a value was refused. The screen words it. */
export type Refusal =
  | { code: PlainRefusal }
  | { code: 'outOfRange'; field: RangedField; value: number; min: number; max: number }
  | { code: 'hardLimit'; breach: LimitBreach }
  | { code: 'bolusTooLarge'; volumeMl: number; leftMl: number }
  | { code: 'stillWrong'; cause: Cause };

export const NOT_AVAILABLE: Refusal = { code: 'notAvailable' };
