import type {
  AmountUnit,
  BolusUnit,
  DoseUnit,
  DrugUnit,
  TimeUnit,
} from '@/services/clinical/units';
import { foldText } from '@/utils/bilingual';
import { remembered } from '@/utils/remembered';

import { wordList } from '../wordList';

export type Unit =
  | { kind: 'dose'; name: DoseUnit }
  /** An amount with no time, such as `mg` or `mg/kg`. */
  | { kind: 'amount'; name: BolusUnit }
  /** So much in each mL. */
  | { kind: 'concentration'; name: DrugUnit }
  | { kind: 'time'; name: TimeUnit }
  | { kind: 'clock'; name: 'h:mm' | 'm:ss' }
  | { kind: 'litres'; name: 'L' };

const AMOUNTS = wordList<AmountUnit>({
  ng: 'ng nanog nanogram nanograms nanogramo nanogramos',
  mcg: 'mcg mcgs mcgr ug \u03bcg \u03bcgr microg microgram micrograms microgramo microgramos',
  mg: 'mg mgs mgr milligram milligrams miligramo miligramos',
  g: 'g gm gr gram grams gramo gramos',
  milliunits: 'milliunit milliunits milliu miliunidad miliunidades miliu miliui',
  units:
    'u ui iu ud uds unid unit units unidad unidades internationalunits unidadesinternacionales',
  mEq: 'meq milliequivalent milliequivalents miliequivalente miliequivalentes',
  mmol: 'mmol mmols millimol millimole millimoles milimol milimoles',
  mL: 'ml mls cc milliliter milliliters millilitre millilitres mililitro mililitros',
});
const TIMES = wordList<TimeUnit>({
  min: 'min mins minute minutes minuto minutos',
  h: 'h hr hrs hs hour hours hora horas',
  day: 'd day days dia dias 24h 24hr 24hrs 24hours 24horas',
});
const KILOGRAMS = /^(kg|kgs|kilo|kilogram|kilogramo)$/;
const LITRES = /^(l|liters?|litres?|litros?)$/;
const MILLI_OR_MEGA_UNITS = /^m(u|ui|iu|uds?|units?|unidad(es)?)$/;

/** `MU` and `MUI` also mean millions of units, as of penicillin. Nobody gives those by the minute. */
function isMilliunits(written: string, time: TimeUnit | undefined): boolean {
  return time === 'min' || written.trim().startsWith(time ? 'm' : 'mU');
}

function partsOf(written: string): string[] {
  return foldText(written.normalize('NFKC'))
    .replace(/ (per|por) /g, '/')
    .replace(/\(s\)|[\s.]/g, '')
    .replace(/^(mill?i|micro)-/, '$1')
    .split('/');
}

function readLonePart(part: string): Unit | null {
  const time = TIMES.get(part);
  if (time) return { kind: 'time', name: time };
  if (/^(hh?|hr):(mm|min)(:ss)?$/.test(part)) return { kind: 'clock', name: 'h:mm' };
  if (/^(mm?|min):(ss|sec|seg)$/.test(part)) return { kind: 'clock', name: 'm:ss' };
  return LITRES.test(part) ? { kind: 'litres', name: 'L' } : null;
}

/** Null unless every character is understood: `?g` is not `g`. */
export const readUnit = remembered((written): Unit | null => {
  const [first = '', ...divisors] = partsOf(written);
  const perKg = divisors.some((part) => KILOGRAMS.test(part));
  const time = divisors.map((part) => TIMES.get(part)).find(Boolean);
  const isMilli = MILLI_OR_MEGA_UNITS.test(first) && isMilliunits(written, time);
  const amount = isMilli ? 'milliunits' : AMOUNTS.get(first);
  if (!amount) return divisors.length === 0 ? readLonePart(first) : null;

  if (amount !== 'mL' && AMOUNTS.get(divisors.join('/')) === 'mL') {
    return { kind: 'concentration', name: amount };
  }
  if (divisors.length !== Number(perKg) + Number(time !== undefined)) return null;
  const name: BolusUnit = perKg ? `${amount}/kg` : amount;
  return time ? { kind: 'dose', name: `${name}/${time}` } : { kind: 'amount', name };
});
