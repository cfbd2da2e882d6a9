import type { DrugLabel } from '@/services/clinical/label';
import type { Mismatch } from '@/services/pump/mismatch';
import type { Prescription } from '@/services/pump/orderSchema';
import type { Check, Moment } from '@/services/scenario/checkSchema';
import type { LearnerAction } from '@/services/scenario/learnerActions';

/** `notRated` is an observed check that the instructor has not ticked. */
export const VERDICTS = ['met', 'notMet', 'notReached', 'notRated'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** A way in which a program differs from a Set check, with the value that the pump had. */
export type Difference =
  | { field: 'rate' | 'weight' | 'vtbi' | 'syringeSize'; value: number | null }
  | { field: 'dose'; value: number | null; unit: string }
  /** Null is a Basic infusion. */
  | { field: 'entry'; drug: DrugLabel | null }
  | { field: 'mismatch'; mismatch: Mismatch };

/** A continuous order that the pump did not match at the end. */
export interface UnmatchedOrder {
  prescription: Prescription;
  /** In the order's unit. 0 when stopped, and null for another drug. */
  deliveredDose: number | null;
  mismatches: Mismatch[];
}

/** Times are pump ms since the start. */
export type Evidence =
  | { code: 'none' }
  | { code: 'neverCame'; moment: Moment }
  | { code: 'endedEarly' | 'instructorStepped' | 'noAlarm' | 'neverStarted' | 'noOrder' }
  | { code: 'done'; atMs: number }
  | { code: 'late'; atMs: number; dueMs: number }
  | { code: 'early'; atMs: number; opensMs: number }
  | { code: 'notDone' }
  | { code: 'differs'; wrong: Difference[] }
  | { code: 'asOrdered' }
  | { code: 'notAsOrdered'; orders: UnmatchedOrder[] }
  | { code: 'inOrder'; alarms: number }
  | { code: 'outOfOrder'; atMs: number; missing: LearnerAction; after: LearnerAction | null }
  | { code: 'counted'; times: number; caught: number }
  | { code: 'gap' | 'excess'; ms: number; limitSec: number; instructorMs: number }
  | { code: 'volume'; volumeMl: number };

export interface Judgement {
  verdict: Verdict;
  evidence: Evidence;
}

export interface CheckResult extends Judgement {
  check: Check;
}

export type CheckOf<Kind extends Check['kind']> = Extract<Check, { kind: Kind }>;

export function metIf(condition: boolean, evidence: Evidence): Judgement {
  return { verdict: condition ? 'met' : 'notMet', evidence };
}

export function notReached(evidence: Evidence): Judgement {
  return { verdict: 'notReached', evidence };
}
