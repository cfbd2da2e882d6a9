import type { z } from 'zod';

import type { Range } from '@/services/clinical/ranges';
import type { LimitBreach } from '@/services/pump/guardrails';
import type { Slot } from '@/services/pump/slots';

export type Path = readonly PropertyKey[];

type PlainCode =
  | 'required'
  | 'notPositive'
  | 'notWhole'
  | 'duplicate'
  | 'unknownDrug'
  | 'otherCareArea'
  | 'unknownStep'
  | 'needsBag'
  | 'needsSyringe'
  | 'rateOrDose'
  | 'notDosed'
  | 'needsWeight'
  | 'infusedNotBelowVtbi'
  | 'secondaryOnSyringe'
  | 'secondaryOnDrug'
  | 'secondaryNotIntermittent'
  | 'secondaryNeedsPrimary'
  | 'orderNeedsPatient'
  | 'unitsDoNotConvert'
  | 'bolusNeedsAmount'
  | 'needsModule'
  | 'siteDoesNotFit'
  | 'afterEnd'
  | 'noModuleAttached'
  | 'noBolus'
  | 'noSoftLimit'
  | 'minAboveMax'
  | 'windowReversed';

/** Why a value cannot be saved, with the figures that its wording needs. */
export type Reason =
  | { code: PlainCode }
  | { code: 'tooSmall' | 'tooLarge' | 'tooLong' | 'tooMany'; limit: number }
  | { code: 'aboveAreaWeight' | 'aboveContainer' | 'infusedAboveLabel'; limit: number }
  | { code: 'unknownSlot' | 'notAttached' | 'alreadyAttached' | 'neverAttached'; slot: Slot }
  /** `position` is that of the other step, from 1. */
  | { code: 'earlierThanStep' | 'laterThanStep'; position: number }
  | { code: 'rateTooFine'; nearest: number }
  | ({ code: 'rateOutOfRange'; rate: number } & Range)
  | { code: 'hardLimit'; breach: LimitBreach };

export type Fault = Reason & { path: Path };

export function faultAt(field: PropertyKey, reason: Reason | PlainCode): Fault[] {
  return [{ ...(typeof reason === 'string' ? { code: reason } : reason), path: [field] }];
}

export function faultIf(isWrong: boolean, field: PropertyKey, reason: Reason | PlainCode): Fault[] {
  return isWrong ? faultAt(field, reason) : [];
}

/** The faults of a part, as faults of the whole that holds it at `path`. */
export function under(path: Path, faults: readonly Fault[]): Fault[] {
  return faults.map((fault) => ({ ...fault, path: [...path, ...fault.path] }));
}

/** The faults of the part at `path`, with paths that start from that part. */
export function within(faults: readonly Fault[], path: Path): Fault[] {
  return faults
    .filter((fault) => path.every((key, depth) => fault.path[depth] === key))
    .map((fault) => ({ ...fault, path: fault.path.slice(path.length) }));
}

function reasonOf(issue: z.core.$ZodIssue): Reason {
  const { message } = issue;
  if (issue.code === 'too_big') {
    const code = message === 'tooLong' || message === 'tooMany' ? message : 'tooLarge';
    return { code, limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small' && message === 'outOfRange') {
    return { code: 'tooSmall', limit: Number(issue.minimum) };
  }
  return { code: message === 'notPositive' || message === 'notWhole' ? message : 'required' };
}

/** What a schema finds wrong with single fields. */
export function fieldFaults(error: z.ZodError | undefined): Fault[] {
  return error?.issues.map((issue) => ({ ...reasonOf(issue), path: issue.path })) ?? [];
}
