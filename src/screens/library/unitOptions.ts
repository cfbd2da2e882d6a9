import type { Option } from '@/components/form/option';
import { canDose, type Strength } from '@/services/clinical/dose';
import type { BolusUnit, DoseUnit } from '@/services/clinical/units';
import type { Format } from '@/services/i18n/format';

const USUAL_UNITS: readonly string[] = ['mcg/kg/min', 'mcg/min', 'mg/h', 'units/h', 'mL/h'];

/** The units that can be worked out from this bag, the usual ones first. The chosen one always stays. */
export function unitOptions(
  units: readonly (DoseUnit | BolusUnit)[],
  chosen: string | undefined,
  strength: Strength,
  format: Format,
): Option<string>[] {
  const rank = (unit: string): number => (USUAL_UNITS.includes(unit) ? 0 : 1);
  return units
    .filter((unit) => unit === chosen || canDose(strength, unit))
    .sort((a, b) => rank(a) - rank(b))
    .map((unit) => ({ value: unit, label: format.unit(unit) }));
}
