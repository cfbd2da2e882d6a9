import { DURATION_RANGE_MIN, HOLD_RANGE_MIN, VTBI_RANGE_ML } from '@/services/clinical/ranges';

import { startHold } from './channelKeys';
import type { TypingKey } from './commands';
import {
  advance,
  bolusRuleOf,
  isEntryField,
  standingVtbi,
  type Draft,
  type DraftValues,
} from './draft';
import { minutesTyped, settingOf, valuesWith } from './draftValues';
import { appendKey, entryFault, MAX_ENTRY_LENGTH } from './entry';
import {
  checkBolusDuration,
  checkRange,
  judgeBolusDose,
  judgeSetting,
  rateRange,
  vtbiRange,
  weightRange,
  type LimitBreach,
  type Verdict,
} from './guardrails';
import { logMismatch, weightMismatch } from './mismatch';
import type { PumpState } from './pumpState';
import type { Refusal } from './refusals';
import { checkBolusFits } from './startDraft';
import { log, type Turn } from './turn';

const NO_VALUE: Verdict = { refusal: { code: 'typeValue' } };

function withoutDraft(pump: PumpState): Refusal {
  return { code: pump.page === 'home' ? 'selectChannel' : 'nothingToType' };
}

export function typeKey(pump: PumpState, key: TypingKey): Refusal | void {
  const { draft } = pump;
  if (!draft) return withoutDraft(pump);
  if (draft.prompt || !isEntryField(draft.step)) return { code: 'nothingToType' };
  const entry = draft.entry ?? '';
  draft.touched = true;
  if (key === 'clear' || key === 'backspace') {
    if (draft.entry === '') return { code: 'nothingToClear' };
    draft.entry = key === 'clear' ? '' : entry.slice(0, -1);
    return;
  }
  if (entry.length >= MAX_ENTRY_LENGTH) return { code: 'tooManyDigits' };
  draft.entry = appendKey(entry, key);
  const fault = entryFault(draft.entry, draft.step);
  return fault ? { code: fault } : undefined;
}

export function enter(turn: Turn): Refusal | void {
  const { pump } = turn;
  const { draft } = pump;
  if (!draft) return withoutDraft(pump);
  const { step, entry } = draft;
  const module = pump.modules[draft.slot];
  if (step === 'review') return advance(draft, module);
  if (step === 'ready') return { code: 'pressStart' };
  // An override is never given by a habitual second ENTER.
  if (draft.prompt || !isEntryField(step)) return { code: 'finishStep' };

  if (entry === null && step !== 'hold') {
    // The standing value is checked again. A bolus's volume follows the weight, so it is redone.
    const redone = step === 'dose' && draft.segment === 'bolus';
    return propose(turn, draft, redone ? valuesWith(draft, module, draft.bolusDose) : {});
  }
  if (!entry) return NO_VALUE.refusal;
  const fault = entryFault(entry, step);
  if (fault) return { code: fault };
  const refusal = enterValue(turn, draft, Number(entry));
  // The next digit must not be added to a refused value.
  if (refusal) draft.entry = '';
  return refusal;
}

function enterValue(turn: Turn, draft: Draft, value: number): Refusal | void {
  const module = turn.pump.modules[draft.slot];
  const minutes = minutesTyped(draft, value);
  if (draft.step === 'hold') {
    return checkRange('hold', minutes, HOLD_RANGE_MIN) ?? startHold(turn, module, minutes);
  }
  if (draft.step === 'duration' && minutes === 0) {
    return checkRange('duration', minutes, DURATION_RANGE_MIN);
  }
  return propose(turn, draft, valuesWith(draft, module, value));
}

function propose(turn: Turn, draft: Draft, values: Partial<DraftValues>): Refusal | void {
  const { refusal, softLimit } = judge(turn.pump, { ...draft, ...values });
  if (refusal?.code === 'hardLimit') logBreach(turn, draft, 'hardLimitBlock', refusal.breach);
  if (refusal) return refusal;
  draft.touched = true;
  if (softLimit) draft.prompt = { breach: softLimit, values };
  else accept(turn, draft, values, false);
}

function judge(pump: PumpState, draft: Draft): Verdict {
  const module = pump.modules[draft.slot];
  const { step, drug, weightKg, bolusDose, basis } = draft;
  const vtbiMl = standingVtbi(draft, module);
  const rule = bolusRuleOf(draft);
  if (step === 'weight') {
    if (weightKg === null) return NO_VALUE;
    return { refusal: checkRange('weight', weightKg, weightRange(pump.careArea)) };
  }
  if (step === 'vtbi') {
    if (vtbiMl === null) return NO_VALUE;
    return { refusal: checkRange('vtbi', vtbiMl, vtbiRange(draft.syringeSizeMl)) };
  }
  if (drug && rule && step === 'dose') {
    if (bolusDose === null || vtbiMl === null) return NO_VALUE;
    const verdict = judgeBolusDose(bolusDose, drug, rule, weightKg);
    verdict.refusal ??=
      checkRange('bolusVolume', vtbiMl, VTBI_RANGE_ML) ?? checkBolusFits(module, vtbiMl);
    return verdict;
  }
  const setting = settingOf(draft);
  if (!setting) return NO_VALUE;
  const verdict = judgeSetting(setting, rateRange(module.type, pump.careArea));
  if (basis?.field !== 'duration') return verdict;
  const tooFast = rule ? checkBolusDuration(basis.minutes, rule) : undefined;
  const outOfRange = checkRange('duration', basis.minutes, DURATION_RANGE_MIN);
  return { ...verdict, refusal: tooFast ?? verdict.refusal ?? outOfRange };
}

function accept(turn: Turn, draft: Draft, values: Partial<DraftValues>, override: boolean): void {
  const { pump } = turn;
  Object.assign(draft, values);
  const limitedStep = draft.segment === 'bolus' ? 'dose' : draft.typedField;
  if (draft.step === limitedStep) draft.overridden = override;
  if (draft.step === 'weight') logMismatch(turn, draft.slot, weightMismatch(pump, draft.weightKg));
  advance(draft, pump.modules[draft.slot]);
}

function logBreach(
  turn: Turn,
  { slot, segment, drug }: Draft,
  code: 'override' | 'hardLimitBlock',
  breach: LimitBreach,
): void {
  if (drug) log(turn, slot, { code, segment, drugName: drug.name, breach });
}

export function answerPrompt(turn: Turn, draft: Draft, override: boolean): void {
  const { prompt } = draft;
  if (prompt && override) {
    logBreach(turn, draft, 'override', prompt.breach);
    accept(turn, draft, prompt.values, true);
  } else {
    draft.prompt = null;
    draft.entry = '';
  }
}
