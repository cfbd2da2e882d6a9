import { foldText, hasText, LANGUAGES, type Bilingual } from '@/utils/bilingual';
import { compare } from '@/utils/ratio';

import { canDose, concentration, type Strength } from './dose';
import type { Drug } from './drugSchema';

/** What is printed on a bag or a syringe. */
export interface DrugLabel extends Strength {
  name: Bilingual;
}

export function labelOf(drug: Drug): DrugLabel {
  return {
    name: hasText(drug.labelName) ? drug.labelName : drug.name,
    concentrationAmount: drug.concentrationAmount,
    concentrationUnit: drug.concentrationUnit,
    diluentMl: drug.diluentMl,
  };
}

function spellings(name: Bilingual): string[] {
  return LANGUAGES.map((language) => foldText(name[language])).filter(Boolean);
}

/** Whether two label names are one drug's, in either language. */
export function isSameDrug(a: Bilingual, b: Bilingual): boolean {
  if (a.en === b.en && a.es === b.es) return true;
  const known = spellings(a);
  return spellings(b).some((name) => known.includes(name));
}

/** Whether a mL of each holds the same amount. The size of the bag makes no difference. */
export function isSameConcentration(a: Strength, b: Strength): boolean {
  const unit = a.concentrationUnit;
  if (unit === null) return b.concentrationUnit === null;
  return canDose(b, unit) && compare(concentration(a, unit), concentration(b, unit)) === 0;
}
