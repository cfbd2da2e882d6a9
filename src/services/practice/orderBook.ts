import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { isSameConcentration } from '@/services/clinical/label';
import { isWeightBased } from '@/services/clinical/units';
import { seededRandom, type SeededRandom } from '@/utils/seededRandom';

import { isDrip, isFluid, syringeFor } from './entryUses';
import { exerciseOf, type Exercise } from './exercise';
import { planAlarm } from './orders/alarms';
import type { Planner } from './orders/draw';
import { planBolus, planDrip, planTitration } from './orders/drips';
import { planError } from './orders/errors';
import { planFirstInfusion, planFluid, planSecondary } from './orders/fluids';
import { ageGroupOf } from './patients';
import { isPlainlyUnsafe, isRoutine } from './safety';
import { shelve, type Stock } from './shelf';
import { SKILLS, TWISTS_OF, type OrderKind, type Skill, type Twist } from './skills';

const byWeight = (entry: Drug): boolean => isWeightBased(entry.doseUnit);

const PLANNING: Record<Skill, { suits: (entry: Drug) => boolean; plan: Planner }> = {
  first: { suits: (entry) => isFluid(entry) && !entry.concentrationUnit, plan: planFirstInfusion },
  fluids: { suits: isFluid, plan: planFluid },
  dose: { suits: (entry) => isDrip(entry) && !byWeight(entry), plan: planDrip },
  weight: { suits: (entry) => isDrip(entry) && byWeight(entry), plan: planDrip },
  titration: { suits: isDrip, plan: planTitration },
  syringe: { suits: (entry) => isDrip(entry) && syringeFor(entry) !== null, plan: planDrip },
  secondary: { suits: (entry) => entry.doseUnit === 'minutes', plan: planSecondary },
  bolus: { suits: (entry) => isDrip(entry) && entry.bolus !== null, plan: planBolus },
  alarms: { suits: isDrip, plan: planAlarm },
  findError: { suits: isDrip, plan: planError },
};

const canBeInPounds = ({ entry, area }: Stock): boolean =>
  byWeight(entry) && ageGroupOf(area) !== 'newborn';
const hasLookAlike = ({ lookAlike }: Stock): boolean => lookAlike !== null;
const hasOtherStrength = ({ entry, namesakes }: Stock): boolean =>
  namesakes.some(
    (other) => other.doseUnit === entry.doseUnit && !isSameConcentration(entry, other),
  );

const NEEDS: Partial<Record<Twist, (stock: Stock) => boolean>> = {
  pounds: canBeInPounds,
  wrongWeight: canBeInPounds,
  lookAlike: hasLookAlike,
  wrongDrug: hasLookAlike,
  twoStrengths: hasOtherStrength,
  wrongStrength: hasOtherStrength,
};

const MOST_DRAWS = 200;

/** A kind of order that this library can give, and the entries to draw it from. */
export interface Source extends OrderKind {
  pool: Stock[];
  /** The proof that it can, which also serves when no draw succeeds. */
  example: Exercise;
}

/** A library sorted once for practice, so that drawing an order costs the same whatever its size. */
export interface OrderBook {
  fingerprint: number;
  /** A source that is listed twice comes twice as often. */
  sources: Source[];
}

function tryDraw({ skill, twist }: OrderKind, stock: Stock, random: SeededRandom): Exercise | null {
  const plan = PLANNING[skill].plan({ skill, twist, ...stock, random });
  if (!plan) return null;
  const { area, namesakes } = stock;
  const isSound =
    twist === 'unsafe' ? isPlainlyUnsafe(plan.brief, namesakes) : isRoutine(plan.brief, area);
  return isSound ? exerciseOf(plan, area) : null;
}

function sourceOf(kind: OrderKind, suitable: Stock[]): Source | null {
  const pool = suitable.filter((stock) => NEEDS[kind.twist]?.(stock) ?? true);
  const random = seededRandom(0);
  for (let draws = 0; pool.length > 0 && draws < MOST_DRAWS; draws += pool.length) {
    for (const stock of pool) {
      const example = tryDraw(kind, stock, random);
      if (example) return { ...kind, pool, example };
    }
  }
  return null;
}

export function orderBookOf(careAreas: readonly CareArea[], drugs: readonly Drug[]): OrderBook {
  const { stock, fingerprint } = shelve(careAreas, drugs);
  const sources = SKILLS.flatMap((skill) => {
    const suitable = stock.filter(({ entry }) => PLANNING[skill].suits(entry));
    return TWISTS_OF[skill].flatMap((twist) => sourceOf({ skill, twist }, suitable) ?? []);
  });
  return { fingerprint, sources };
}

/** None where the library has no suitable drug. */
export function sourcesFor({ sources }: OrderBook, skill: Skill): Source[] {
  return sources.filter((source) => source.skill === skill);
}

export function drawExercise(source: Source, random: SeededRandom): Exercise {
  for (let draws = 0; draws < MOST_DRAWS; draws += 1) {
    const exercise = tryDraw(source, random.pick(source.pool), random);
    if (exercise) return exercise;
  }
  return source.example;
}
