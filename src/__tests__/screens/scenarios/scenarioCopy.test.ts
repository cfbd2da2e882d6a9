import fc from 'fast-check';

import { copyOfScenario } from '@/screens/scenarios/scenarioCopy';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';

import { builtInScenario } from '../../support/plays';

const original = builtInScenario('air-in-line');

test('a copy differs only in its name and in being the instructor’s own', () => {
  expect(copyOfScenario(original, 'mine', 5)).toEqual({
    ...original,
    id: 'mine',
    builtIn: false,
    updatedAt: 5,
    name: { en: 'Air in line (copy)', es: `${original.name.es} (copia)` },
  });
});

test('the copy of any name can be saved, and an empty language stays empty', () => {
  const names = fc.string({ unit: fc.constantFrom('a', 'ñ', '💉'), minLength: 1, size: 'medium' });
  fc.assert(
    fc.property(names, (es) => {
      const copy = copyOfScenario({ ...original, name: { en: '', es } }, 'mine', 5);
      expect(scenarioSchema.parse(copy).name).toEqual({
        en: '',
        es: expect.stringMatching(/^[añ💉]+ \(copia\)$/u),
      });
    }),
  );
});
