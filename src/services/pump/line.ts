import type { DrugLabel } from '@/services/clinical/label';

import type { Hook, SyringeSize } from './slots';
import type { Volume } from './volume';

/** A bag or a syringe: the truth of what hangs, whatever was programmed. */
export interface Container {
  /** Null for an unnamed fluid, as under a Basic infusion. */
  label: DrugLabel | null;
  /** Null for a bag. */
  syringeSizeMl: SyringeSize | null;
  /** What it holds when it is full. */
  full: Volume;
  remaining: Volume;
  /** No scenario chose it, so it is whatever the learner programs. */
  followsProgram: boolean;
}

/** From the bag to the patient. The module is between the upper tubing and the clamp. */
export const LINE_PLACES = [
  'container',
  'upperTubing',
  'clamp',
  'lowerTubing',
  'stopcock',
  'cannula',
] as const;
export type LinePlace = (typeof LINE_PLACES)[number];

export type OcclusionKind = 'occlusionUp' | 'occlusionDown';

export interface Blockage {
  kind: OcclusionKind;
  /** With no place, "Check line" clears it once the scenario's delay has passed. */
  place: LinePlace | null;
  sinceRealMs: number;
}

export interface Line {
  primary: Container | null;
  secondary: Container | null;
  clampOpen: boolean;
  secondaryClampOpen: boolean;
  secondaryRaised: boolean;
  air: boolean;
  /** What blocks the line, apart from the roller clamp. */
  blockages: Blockage[];
  /** What the pump has pushed against a blocked line. */
  pushedAgainstBlock: Volume;
}

export function newLine(): Line {
  return {
    primary: null,
    secondary: null,
    clampOpen: true,
    secondaryClampOpen: true,
    secondaryRaised: true,
    air: false,
    blockages: [],
    pushedAgainstBlock: 0,
  };
}

/** The occlusion that pumping on this line leads to, if any. */
export function occlusionOf(line: Line): OcclusionKind | null {
  return line.blockages[0]?.kind ?? (line.clampOpen ? null : 'occlusionDown');
}

export function isOccluded(line: Line, kind: OcclusionKind): boolean {
  if (kind === 'occlusionDown' && !line.clampOpen) return true;
  return line.blockages.some((blockage) => blockage.kind === kind);
}

/** Where fluid physically comes from: the higher bag that is open and not empty. */
export function sourceOf(line: Line): Hook | null {
  if (line.secondary?.remaining && line.secondaryClampOpen && line.secondaryRaised) {
    return 'secondary';
  }
  if (line.primary?.remaining) return 'primary';
  return line.secondary?.remaining && line.secondaryClampOpen ? 'secondary' : null;
}

export function hasRunDry(line: Line): boolean {
  return line.primary !== null && sourceOf(line) === null;
}

/** Whether a learner who looks at this place finds something wrong. */
export function isFaultAt(line: Line, place: LinePlace): boolean {
  if (place === 'container') return hasRunDry(line);
  if (place === 'clamp') return !line.clampOpen;
  return line.blockages.some((blockage) => blockage.place === place);
}
