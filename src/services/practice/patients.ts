import type { CareArea } from '@/services/clinical/drugSchema';
import type { Range } from '@/services/clinical/ranges';
import type { Patient } from '@/services/pump/orderSchema';
import { foldText, type Bilingual } from '@/utils/bilingual';
import type { SeededRandom } from '@/utils/seededRandom';

export type AgeGroup = 'newborn' | 'child' | 'adult';

/** `steps` is how many weights there are to a kilogram. */
const PEOPLE: Record<AgeGroup, Range & { steps: number; details: Bilingual }> = {
  newborn: { min: 1, max: 4.5, steps: 10, details: { en: 'Newborn', es: 'Neonato' } },
  child: { min: 8, max: 36, steps: 2, details: { en: 'Child', es: 'Paciente pediátrico' } },
  adult: { min: 50, max: 110, steps: 1, details: { en: 'Adult', es: 'Persona adulta' } },
};

const NEWBORN_AREA = /neonat|newborn|nursery|recien|\b(neo|nicu|scbu|ucin)\b/;
const CHILD_AREA = /\bpa?ed(iat|s?\b)|child|infant|\b(picu|ucip|ninos)\b/;

/** An imported care area often has no weight limit of its own, so its name counts too. */
export function ageGroupOf({ name, maxWeightKg }: CareArea): AgeGroup {
  const words = foldText(`${name.en} ${name.es}`);
  if (maxWeightKg <= 10 || NEWBORN_AREA.test(words)) return 'newborn';
  const isSmall = maxWeightKg <= 100 && !words.includes('adult');
  return isSmall || CHILD_AREA.test(words) ? 'child' : 'adult';
}

/** A dose that takes no account of weight is given only to the larger children. */
export function drawPatient(area: CareArea, isFixedDose: boolean, random: SeededRandom): Patient {
  const group = ageGroupOf(area);
  const { min, max, steps, details } = PEOPLE[group];
  const lightest = isFixedDose && group !== 'adult' ? (min + max) / 2 : min;
  const drawnKg = random.integer(Math.ceil(lightest * steps), max * steps) / steps;
  return {
    name: { en: 'Practice patient', es: 'Paciente de práctica' },
    details,
    weightKg: Math.min(drawnKg, area.maxWeightKg),
    weightUnit: 'kg',
  };
}

/** The rates, in mL/h, at which such a patient is given fluids. */
export function fluidRates(area: CareArea, { weightKg }: Patient): Range {
  const group = ageGroupOf(area);
  if (group === 'adult') return { min: 40, max: 250 };
  if (group === 'newborn') return { min: 2.5 * weightKg, max: 6 * weightKg };
  // The 4-2-1 rule of maintenance.
  const maintenance = Math.min(4 * weightKg, 20 + 2 * weightKg, 40 + weightKg);
  return { min: 0.7 * maintenance, max: 1.5 * maintenance };
}
