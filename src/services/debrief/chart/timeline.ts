import { roundRate } from '@/services/clinical/dose';
import type { DoseUnit } from '@/services/clinical/units';
import { orderedRate } from '@/services/pump/orders';
import { doseUnitOf } from '@/services/pump/program';
import type { Slot } from '@/services/pump/slots';

import { isGivenInFull, type Phase } from '../courses';
import { isOrderedStop } from '../expectations';
import { flowingLabel, unnamedFluid } from '../flow';
import type { Gap } from '../gaps';
import type { Run } from '../run';
import { missesSecondary, type ChannelState } from '../stretches';
import { doseAt } from '../trueDose';

export interface Level {
  fromMs: number;
  toMs: number;
  /** Null while nothing is ordered. */
  ordered: number | null;
  /** Null during a bolus, which is an amount and would flatten the rest of the chart. */
  delivered: number | null;
  isAstray: boolean;
}

export type BandKind =
  'gap' | 'hold' | 'bolus' | 'secondary' | 'wrongBag' | 'wrongDrug' | 'overlap';

export interface Band {
  fromMs: number;
  toMs: number;
  kind: BandKind;
}

export interface Timeline {
  unit: DoseUnit;
  levels: Level[];
  bands: Band[];
}

/** The ordered unit, or else the programmed one. Several drugs on a channel share only mL/h. */
function unitOf(states: readonly ChannelState[]): DoseUnit {
  const flowing = states.filter(({ reading }) => reading.flowMlH > 0);
  const drugs = new Set(flowing.map(({ reading }) => flowingLabel(reading)?.name.en));
  const prescription = states.find(({ orders }) => orders.primary)?.orders.primary?.prescription;
  if (drugs.size > 1 || prescription?.kind === 'timed') return 'mL/h';
  const unit = prescription?.unit ?? doseUnitOf(flowing[0]?.reading.programs.primary?.drug ?? null);
  return flowing.every((state) => doseAt(state, 1, unit) !== null) ? unit : 'mL/h';
}

function orderedLevel(channel: ChannelState, unit: DoseUnit): number | null {
  const { reading, orders, weightKg } = channel;
  const hook = reading.source === 'secondary' && orders.secondary ? 'secondary' : 'primary';
  const prescription = orders[hook]?.prescription;
  if (!prescription) return null;
  if (prescription.unit === unit) return prescription.dose;
  const label = reading.labels[hook] ?? unnamedFluid(prescription);
  const rate = orderedRate(prescription, label, weightKg);
  return rate && doseAt(channel, roundRate(rate), unit);
}

/** Nothing is due from this channel: it is held by order, done, or relieved by another. */
function isOffDuty(run: Run, channel: ChannelState, phase: Phase | undefined): boolean {
  if (!phase || phase.carriers.includes(channel)) return false;
  const isHeld = channel.reading.run !== null && isOrderedStop(run, channel);
  return isHeld || phase.carriers.length > 0 || isGivenInFull(phase.givenBefore);
}

function bandKindOf(channel: ChannelState, phase: Phase | undefined): BandKind | null {
  const { reading } = channel;
  if (reading.run === 'held') return 'hold';
  if (reading.flowMlH === 0) return null;
  if (reading.segment === 'bolus') return 'bolus';
  if (missesSecondary(channel)) return 'wrongBag';
  if (channel.order && channel.share === null) return 'wrongDrug';
  if (reading.source === 'secondary') return 'secondary';
  return phase && phase.carriers.length > 1 ? 'overlap' : null;
}

/** Joins a span to the one before, where it only goes on with it. */
function extend<Span extends Level | Band>(spans: Span[], span: Span): void {
  const last = spans.at(-1);
  const content = (each: Span): string => JSON.stringify({ ...each, fromMs: 0, toMs: 0 });
  if (last?.toMs === span.fromMs && content(last) === content(span)) last.toMs = span.toMs;
  else spans.push(span);
}

/** The phase of the order that a channel's fluid answers to, by when its stretch begins. */
function phasesOn({ courses }: Run, slot: Slot): Map<number, Phase> {
  const phases = courses.flatMap(({ prescription, phases: all }) =>
    all.filter(({ channels }) =>
      channels.some((each) => each.slot === slot && each.order?.prescription === prescription),
    ),
  );
  return new Map(phases.map((phase) => [phase.fromMs, phase]));
}

/** The dose ordered against the dose delivered on one channel. */
export function timelineOf(run: Run, slot: Slot, gaps: readonly Gap[]): Timeline {
  const unit = unitOf(run.stretches.map(({ channels }) => channels[slot]));
  const phases = phasesOn(run, slot);
  const levels: Level[] = [];
  const bands: Band[] = [];
  for (const { fromMs, toMs, channels } of run.stretches) {
    const channel = channels[slot];
    const { flowMlH, segment } = channel.reading;
    const phase = phases.get(fromMs);
    const isBolus = segment === 'bolus' && flowMlH > 0;
    const ordered = isBolus || isOffDuty(run, channel, phase) ? null : orderedLevel(channel, unit);
    const delivered = isBolus ? null : (doseAt(channel, flowMlH, unit) ?? 0);
    const isAstray = phase?.standing === 'high' || phase?.standing === 'low';
    extend(levels, { fromMs, toMs, ordered, delivered, isAstray });
    const kind = bandKindOf(channel, phase);
    if (kind) extend(bands, { fromMs, toMs, kind });
  }
  for (const { fromMs, toMs, before, cause } of gaps) {
    if (before.slot === slot && cause !== 'held') bands.push({ fromMs, toMs, kind: 'gap' });
  }
  return { unit, levels, bands };
}
