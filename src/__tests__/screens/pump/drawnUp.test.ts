import { drawnUp } from '@/screens/pump/modules/drawnUp';
import { builtInDrugs } from '@/services/clinical/builtInLibrary';
import { isSameConcentration, labelOf } from '@/services/clinical/label';
import { formatter } from '@/services/i18n/format';
import { SYRINGE_SIZES_ML } from '@/services/pump/slots';

import { US } from '../../support/locales';

test.each([
  [400, 100, 50, '200 mg/50 mL'],
  [0.4, 250, 1, '0.0016 mg/1 mL'],
  [3.2, 50, 60, '3.2 mg/50 mL'],
  [100, 150, 50, '100 mg/150 mL'],
])('%d mg in %d mL, in a syringe of %d mL, reads %s', (amount, diluentMl, sizeMl, words) => {
  const label = { concentrationAmount: amount, concentrationUnit: 'mg', diluentMl };
  expect(formatter(US).strength(drawnUp(label, sizeMl))).toBe(words);
});

test('every built-in entry fits every syringe at its own concentration', () => {
  for (const label of builtInDrugs().map(labelOf)) {
    for (const sizeMl of SYRINGE_SIZES_ML) {
      const drawn = drawnUp(label, sizeMl);
      expect(drawn.diluentMl).toBeLessThanOrEqual(sizeMl);
      expect(isSameConcentration(drawn, label)).toBe(true);
    }
  }
});
