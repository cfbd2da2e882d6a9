import { isWeightBased } from '@/services/clinical/units';

import { containerOf, programOf, type Plan } from '../exercise';
import { ROUND_MINUTES, roundDoses } from '../roundDoses';
import { isRoutine } from '../safety';
import { briefOf, drawDrip, pickAny, withDose, type Draw } from './draw';
import { withTrap } from './traps';

/** For a bolus whose entry gives no shortest time. */
const USUAL_BOLUS_MIN = 10;
const LONGEST_BOLUS_MIN = 60;

export function planDrip(draw: Draw): Plan | null {
  const { twist, entry, lookAlike, random } = draw;
  const safe = drawDrip(draw);
  const brief = safe && withTrap(safe, draw);
  if (!brief) return null;
  if (twist !== 'lookAlike' || !lookAlike) return { brief };
  // The hook is empty, and both drugs are at hand.
  const spares = (random.chance(0.5) ? [entry, lookAlike] : [lookAlike, entry]).map(containerOf);
  return { brief, spares, otherEntry: lookAlike, module: { hanging: null } };
}

export function planTitration(draw: Draw): Plan | null {
  const { entry, area, random } = draw;
  const running = drawDrip(draw);
  if (!running) return null;
  const fromDose = running.prescription.dose;
  const doses = roundDoses(entry);
  const isFine = isWeightBased(entry.doseUnit) && doses.length > 10;
  const dose = doses[doses.indexOf(fromDose) + random.pick(isFine ? [-2, -1, 1, 2] : [-1, 1])];
  if (dose === undefined) return null;
  const safe = { ...withDose(running, dose), fromDose };
  const brief = isRoutine(safe, area) && withTrap(safe, draw);
  if (!brief) return null;
  return { brief, module: { programmed: programOf(entry, { doseValue: fromDose }) } };
}

export function planBolus(draw: Draw): Plan | null {
  const { entry, area, random } = draw;
  const { bolus } = entry;
  const running = drawDrip(draw);
  const dose = bolus && pickAny(roundDoses(bolus), random);
  if (!running || !bolus || !dose) return null;
  const shortest = Math.ceil(bolus.shortestMin ?? USUAL_BOLUS_MIN);
  const safe = [shortest, ...ROUND_MINUTES]
    .filter((minutes) => minutes >= shortest && minutes <= LONGEST_BOLUS_MIN)
    .map((minutes) =>
      briefOf(draw, running.patient, { kind: 'timed', dose, unit: bolus.unit, minutes }, 'bolus'),
    )
    .find((each) => isRoutine(each, area));
  const brief = safe && withTrap(safe, draw);
  const programmed = programOf(entry, { doseValue: running.prescription.dose });
  return brief ? { brief, module: { programmed } } : null;
}
