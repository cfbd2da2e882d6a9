import { MS_PER_SECOND, realMsOf } from './clock';
import { replaceContainer } from './containers';
import { isFaultAt, occlusionOf, type LinePlace } from './line';
import type { Module } from './module';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import type { Hook } from './slots';
import { log, type Turn } from './turn';

export function toggleClamp(turn: Turn, { slot, line }: Module, hook: Hook): Refusal | void {
  if (hook === 'primary') {
    line.clampOpen = !line.clampOpen;
    log(turn, slot, { code: line.clampOpen ? 'clampOpened' : 'clampClosed' });
    return;
  }
  if (!line.secondary) return NOT_AVAILABLE;
  line.secondaryClampOpen = !line.secondaryClampOpen;
  const code = line.secondaryClampOpen ? 'secondaryClampOpened' : 'secondaryClampClosed';
  log(turn, slot, { code });
}

export function toggleSecondaryHeight(turn: Turn, { slot, line }: Module): Refusal | void {
  if (!line.secondary) return NOT_AVAILABLE;
  line.secondaryRaised = !line.secondaryRaised;
  log(turn, slot, { code: line.secondaryRaised ? 'secondaryRaised' : 'secondaryLowered' });
}

export function clearAir(turn: Turn, { slot, line }: Module): void {
  line.air = false;
  log(turn, slot, { code: 'airCleared' });
}

function removeBlockage(turn: Turn, { slot, line }: Module, place: LinePlace | null): void {
  line.blockages = line.blockages.filter((blockage) => blockage.place !== place);
  log(turn, slot, { code: 'lineFixed', place });
}

/** Clears an occlusion that has no place. One that has a place must be traced and found. */
export function checkLine(turn: Turn, module: Module): Refusal | void {
  const { bedside, clock } = turn.pump;
  const { slot, line } = module;
  log(turn, slot, { code: 'lineChecked' });
  const unplaced = line.blockages.filter((blockage) => blockage.place === null);
  const clearableSince = realMsOf(clock) - bedside.checkLineDelaySec * MS_PER_SECOND;
  if (unplaced.some((blockage) => blockage.sinceRealMs > clearableSince)) {
    return { code: 'stillChecking' };
  }
  if (unplaced.length > 0) removeBlockage(turn, module, null);
  if (occlusionOf(line)) bedside.task = { kind: 'traceLine', slot, looked: [] };
}

export function inspectLine(turn: Turn, place: LinePlace): Refusal | void {
  const { task } = turn.pump.bedside;
  if (task?.kind !== 'traceLine') return NOT_AVAILABLE;
  if (!task.looked.includes(place)) task.looked.push(place);
  const faultFound = isFaultAt(turn.pump.modules[task.slot].line, place);
  log(turn, task.slot, { code: 'lineInspected', place, faultFound });
}

/** Fixes a fault at a place that the learner has looked at. */
export function fixLine(turn: Turn, place: LinePlace): Refusal | void {
  const { bedside, modules } = turn.pump;
  const { task } = bedside;
  if (task?.kind !== 'traceLine' || !task.looked.includes(place)) return NOT_AVAILABLE;
  const module = modules[task.slot];
  if (!isFaultAt(module.line, place)) return NOT_AVAILABLE;
  if (place === 'container') return replaceContainer(turn, module);
  if (place === 'clamp') toggleClamp(turn, module, 'primary');
  removeBlockage(turn, module, place);
  if (!occlusionOf(module.line)) bedside.task = null;
}
