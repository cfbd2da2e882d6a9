import type { BolusRule, Drug } from '@/services/clinical/drugSchema';
import { isWeightBased } from '@/services/clinical/units';

import { ENTRY_FIELDS, type EntryField } from './entry';
import type { LimitBreach } from './guardrails';
import type { Module, Segment } from './module';
import { doseUnitOf, type Basis } from './program';
import type { SegmentKind, Slot, SyringeSize } from './slots';
import { shownMl } from './volume';

export type DraftStep = 'load' | 'syringeSize' | 'drug' | EntryField | 'review' | 'ready';

/** The values that ENTER accepts into a draft. */
export interface DraftValues {
  weightKg: number | null;
  basis: Basis | null;
  /** In a titration, null keeps what remains. For a bolus, its volume. */
  vtbiMl: number | null;
  bolusDose: number | null;
}

/** A program in the making. Nothing in it touches delivery until START. */
export interface Draft extends DraftValues {
  slot: Slot;
  segment: SegmentKind;
  /** It edits the channel's segment, where a new program replaces it. */
  isTitration: boolean;
  step: DraftStep;
  /** The keys typed in this step. While it is null, the field shows its standing value. */
  entry: string | null;
  syringeSizeMl: SyringeSize | null;
  drug: Drug | null;
  /** Which figure the learner types. */
  typedField: Basis['field'];
  durationUnit: 'min' | 'h';
  /** A value beyond a soft limit, waiting for Yes or No. */
  prompt: { breach: LimitBreach; values: Partial<DraftValues> } | null;
  overridden: boolean;
  /** The learner has done more than open it. */
  touched: boolean;
}

export function newDraft(module: Module, segment: SegmentKind, step: DraftStep): Draft {
  return {
    slot: module.slot,
    segment,
    isTitration: false,
    step,
    entry: null,
    syringeSizeMl: module.syringeSizeMl,
    drug: null,
    weightKg: null,
    basis: null,
    vtbiMl: null,
    bolusDose: null,
    typedField: 'rate',
    durationUnit: 'min',
    prompt: null,
    overridden: false,
    touched: false,
  };
}

export function isEntryField(step: DraftStep): step is EntryField {
  return ENTRY_FIELDS.some((field) => field === step);
}

export function bolusRuleOf(draft: Draft): BolusRule | null {
  return draft.segment === 'bolus' ? (draft.drug?.bolus ?? null) : null;
}

export function needsWeight(draft: Draft): boolean {
  return isWeightBased(bolusRuleOf(draft)?.unit ?? doseUnitOf(draft.drug));
}

/** The segment that a titration edits. */
export function titratedSegment(draft: Draft, module: Module): Segment | null {
  return draft.isTitration ? (module.infusion?.[draft.segment] ?? null) : null;
}

/** The VTBI that stands: the one accepted, or what remains of the running one. */
export function standingVtbi(draft: Draft, module: Module): number | null {
  const remaining = titratedSegment(draft, module)?.remaining;
  return draft.vtbiMl ?? (remaining ? shownMl(remaining) : null);
}

function figureSteps({ segment, typedField }: Draft): DraftStep[] {
  if (segment === 'bolus') return ['dose', 'duration'];
  return typedField === 'duration' ? ['vtbi', 'duration'] : [typedField, 'vtbi'];
}

/** The steps after loading, in order. A titration visits the weight only on request. */
export function stepsOf(draft: Draft, module: Module): DraftStep[] {
  if (draft.step === 'hold') return ['hold'];
  const steps: DraftStep[] = [];
  if (draft.segment === 'bolus') {
    if (needsWeight(draft) && !module.infusion?.primary.program.weightKg) steps.push('weight');
  } else if (!draft.isTitration) {
    if (module.type === 'syringe') steps.push('syringeSize');
    steps.push('drug');
    if (needsWeight(draft)) steps.push('weight');
  }
  return [...steps, ...figureSteps(draft), 'review', 'ready'];
}

export function goTo(draft: Draft, step: DraftStep): void {
  draft.step = step;
  draft.entry = null;
  draft.prompt = null;
  draft.touched = true;
}

/** Moves on. From a step outside the list (loading, or a detour) it goes to the first one. */
export function advance(draft: Draft, module: Module): void {
  const steps = stepsOf(draft, module);
  goTo(draft, steps[steps.indexOf(draft.step) + 1] ?? 'ready');
}

/** Switches between typing the dose, the rate, and the volume with its duration. */
export function typeInstead(draft: Draft, field: Basis['field']): void {
  draft.typedField = field;
  goTo(draft, field === 'duration' ? 'vtbi' : field);
}
