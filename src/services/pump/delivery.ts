import { endAlarms, raiseAlarm } from './alarms';
import { MS_PER_MINUTE } from './clock';
import { occlusionOf, sourceOf } from './line';
import { activeSegment, channelRate, isRunning, type Infusion, type Module } from './module';
import { log, type Turn } from './turn';
import { fromMl, toMl, volumePerMs, VOLUME_PER_ML, type Volume } from './volume';

/** What the pump pushes against a blocked line before it senses the pressure: 0.5 mL. */
const OCCLUSION_VOLUME: Volume = VOLUME_PER_ML / 2;
const NEAR_END_MS = 5 * MS_PER_MINUTE;
/** 5% of the VTBI. */
const NEAR_END_PARTS = 20;

/** The pump counts what it was told. The fluid comes from where it physically would, if at all. */
function pumpVolume(module: Module, infusion: Infusion, volume: Volume): void {
  const { line } = module;
  module.counted += volume;
  infusion.infused += volume;
  if (!infusion.complete) activeSegment(infusion).remaining -= volume;
  if (infusion.bolus) infusion.primary.remaining -= volume;

  const container = line[sourceOf(line) ?? 'primary'];
  if (occlusionOf(line)) {
    line.pushedAgainstBlock += volume;
  } else if (container) {
    container.remaining -= volume;
    module.delivered += volume;
  }
}

/** What can be pumped before a VTBI is reached, a container empties or an occlusion is sensed. */
function volumeToNextChange({ line }: Module, infusion: Infusion): Volume {
  const inContainer = line[sourceOf(line) ?? 'primary']?.remaining ?? 0;
  return Math.min(
    occlusionOf(line) ? OCCLUSION_VOLUME - line.pushedAgainstBlock : inContainer,
    infusion.complete ? Infinity : activeSegment(infusion).remaining,
    infusion.bolus ? infusion.primary.remaining : Infinity,
  );
}

function volumeToNearEnd(infusion: Infusion): Volume {
  const { kind, program, remaining, nearEndWarned } = activeSegment(infusion);
  if (kind === 'bolus' || nearEndWarned || infusion.complete) return Infinity;
  const lastMinutes = volumePerMs(program.rateMlH) * NEAR_END_MS;
  return remaining - Math.max(lastMinutes, fromMl(program.vtbiMl) / NEAR_END_PARTS);
}

export function msUntilChannelEvent(module: Module, pumpMs: number): number {
  const { infusion } = module;
  if (infusion?.holdUntil) return infusion.holdUntil - pumpMs;
  if (infusion?.run !== 'running') return Infinity;
  const volume = Math.min(volumeToNextChange(module, infusion), volumeToNearEnd(infusion));
  return Math.floor(volume / volumePerMs(channelRate(infusion)));
}

/** Runs a channel through a span in which nothing else happens to it. */
export function deliver(module: Module, pumpMs: number): void {
  if (!isRunning(module)) return;
  pumpVolume(module, module.infusion, volumePerMs(channelRate(module.infusion)) * pumpMs);
}

/** Ends a bolus or a secondary, by itself or early. The primary takes over. */
export function endSegment(turn: Turn, module: Module, kind: 'bolus' | 'secondary'): void {
  const { infusion, line, slot } = module;
  const segment = infusion?.[kind];
  if (!infusion || !segment) return;
  const { remaining, program } = segment;
  const early = remaining > 0;
  infusion[kind] = null;
  const countedMl = toMl(fromMl(program.vtbiMl) - remaining, 3);
  log(turn, slot, { code: `${kind}Ended`, countedMl, early });
  if (segment.nearEndWarned && !infusion.primary.nearEndWarned) endAlarms(turn, slot, 'nearEnd');
  if (kind === 'secondary' && early && line.secondary?.followsProgram) line.secondary = null;
  const { draft } = turn.pump;
  if (draft?.slot === slot && draft.segment === kind) turn.pump.draft = null;
}

/** The primary's VTBI is reached. KVO follows, if there is fluid for it. */
export function completeInfusion(turn: Turn, module: Module, infusion: Infusion): void {
  endSegment(turn, module, 'bolus');
  endSegment(turn, module, 'secondary');
  infusion.primary.remaining = 0;
  infusion.complete = true;
  endAlarms(turn, module.slot, 'nearEnd');
  const isDry = sourceOf(module.line) === null;
  raiseAlarm(turn, module.slot, isDry && module.type === 'syringe' ? 'syringeEmpty' : 'complete');
  if (isDry && infusion.run === 'running') infusion.run = 'stopped';
}

/** Applies the first thing that is due on a running channel, and says whether there was one. */
function applyDue(turn: Turn, module: Module, infusion: Infusion): boolean {
  const { slot, line } = module;
  const segment = activeSegment(infusion);
  const occlusion = occlusionOf(line);
  const perMs = volumePerMs(channelRate(infusion));
  if (segment.kind !== 'primary' && segment.remaining === 0) {
    endSegment(turn, module, segment.kind);
  } else if (infusion.primary.remaining === 0 && !infusion.complete) {
    completeInfusion(turn, module, infusion);
  } else if (sourceOf(line) === null) {
    if (module.type === 'syringe') endAlarms(turn, slot, 'nearEnd', 'complete');
    raiseAlarm(turn, slot, module.type === 'syringe' ? 'syringeEmpty' : 'occlusionUp');
  } else if (line.air) {
    raiseAlarm(turn, slot, 'air');
  } else if (occlusion && line.pushedAgainstBlock >= OCCLUSION_VOLUME) {
    raiseAlarm(turn, slot, occlusion);
  } else if (volumeToNearEnd(infusion) < perMs) {
    segment.nearEndWarned = true;
    raiseAlarm(turn, slot, 'nearEnd');
  } else if (volumeToNextChange(module, infusion) < perMs) {
    // Less than a millisecond's worth is left. It goes now, so the volume ends exactly.
    pumpVolume(module, infusion, volumeToNextChange(module, infusion));
  } else {
    return false;
  }
  return true;
}

/** Applies everything that is due on a channel at this moment. */
export function settleChannel(turn: Turn, module: Module): void {
  const { infusion, line } = module;
  if (!occlusionOf(line)) line.pushedAgainstBlock = 0;
  if (!infusion) return;
  if (infusion.holdUntil && infusion.holdUntil <= turn.pump.clock.pumpMs) {
    infusion.holdUntil = null;
    infusion.run = 'stopped';
    raiseAlarm(turn, module.slot, 'holdEnded');
  }
  let applied = true;
  while (applied && infusion.run === 'running') applied = applyDue(turn, module, infusion);
}
