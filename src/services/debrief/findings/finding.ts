import type { DrugLabel } from '@/services/clinical/label';
import type { AlarmKind } from '@/services/pump/alarmPolicy';
import type { Cause } from '@/services/pump/alarms';
import type { LimitBreach } from '@/services/pump/guardrails';
import type { Mismatch } from '@/services/pump/mismatch';
import type { Prescription } from '@/services/pump/orderSchema';
import type { Slot } from '@/services/pump/slots';
import type { Bilingual } from '@/utils/bilingual';

import type { CheckResult } from '../checks/checkResult';
import type { GapCause } from '../gaps';

/** Worst first. An `error` reached the patient; a `risk` is a habit that could have. */
export const SEVERITIES = ['error', 'risk', 'caught', 'note', 'good'] as const;
export type Severity = (typeof SEVERITIES)[number];

export interface Quantity {
  value: number;
  unit: string;
}

/** How long something went on, in pump ms. */
export interface Extent {
  ms: number;
  /** The scenario or the instructor set it up. */
  planted: boolean;
  /** It was still so when the run ended. */
  open: boolean;
  /** When the learner put it right. */
  correctedAtMs?: number;
}

export interface DoseFinding extends Extent {
  code: 'dose';
  prescription: Prescription;
  /** 1 is as ordered. */
  share: number;
  /** Doses for a continuous order, and rates for a timed one. */
  delivered: Quantity;
  ordered: Quantity;
  mismatches: Mismatch[];
  /** The dose on the display, where it was not the true one. */
  shown: Quantity | null;
  /** `mismatch` is where the ordered dose was typed, and a mismatch alone spoiled it. */
  reason: 'mismatch' | 'overlap' | 'oldRate' | 'wrongBag' | null;
}

export interface WrongDrugFinding extends Extent {
  code: 'wrongDrug';
  prescription: Prescription;
  label: DrugLabel | null;
  delivered: Quantity;
  /** It is what ran before the order was given. */
  isOld: boolean;
}

export type FindingDetail =
  | DoseFinding
  | WrongDrugFinding
  | ({ code: 'mismatch'; mismatch: Mismatch; delivered: Quantity | null } & Extent)
  | ({ code: 'wrongBag'; counted: Bilingual; label: DrugLabel | null; volumeMl: number } & Extent)
  | { code: 'unordered'; label: DrugLabel | null; isBolus: boolean; volumeMl: number }
  | ({ code: 'gap'; label: DrugLabel | null; cause: GapCause; times: number } & Extent)
  | { code: 'amount'; prescription: Prescription; given: Quantity }
  | { code: 'notStarted' | 'ranAsOrdered'; prescription: Prescription }
  | { code: 'orderFollowed'; prescription: Prescription; afterMs: number }
  | { code: 'heldAsOrdered'; prescription: Prescription; afterMs: number; ms: number }
  | { code: 'mismatchCaught'; mismatch: Mismatch }
  | {
      code: 'override' | 'overrideAsOrdered' | 'overrideCaught' | 'hardLimit';
      drugName: Bilingual;
      breach: LimitBreach;
    }
  | { code: 'restartRefused'; cause: Cause; times: number }
  | { code: 'alarmLeft'; kind: AlarmKind; silenced: boolean }
  | { code: 'check'; result: CheckResult; label: DrugLabel | null };

export interface Finding {
  severity: Severity;
  /** When it began, in pump ms. */
  atMs: number;
  slots: Slot[];
  detail: FindingDetail;
}

/** Within a severity: the wrong drug, then the wrong dose, then the missing one. */
const RANK: FindingDetail['code'][] = [
  'wrongDrug',
  'dose',
  'amount',
  'wrongBag',
  'gap',
  'notStarted',
  'mismatch',
  'unordered',
  'hardLimit',
  'override',
];

function rankOf({ detail, severity }: Finding): number {
  const rank = RANK.indexOf(detail.code);
  return rank < 0 || severity === 'good' ? RANK.length : rank;
}

/** How much too much or too little was given. */
function sizeOf({ detail }: Finding): number {
  if (detail.code === 'dose') return Math.abs(detail.share - 1) * Math.max(detail.ms, 1);
  return detail.code === 'gap' ? detail.ms : 0;
}

export function worstFirst(a: Finding, b: Finding): number {
  return (
    SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity) ||
    rankOf(a) - rankOf(b) ||
    sizeOf(b) - sizeOf(a) ||
    a.atMs - b.atMs
  );
}
