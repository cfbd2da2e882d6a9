import fc from 'fast-check';

import { writePack } from '@/services/transfer/archive/pack';

import { anyLibrary } from '../../../support/anyLibrary';
import { libraryDrug } from '../../../support/bedside';
import { fixture, open, sample } from '../../../support/importing';
import { ownScenario, PIN_HASH, tablet, termOfWork } from '../../../support/tablet';

const packOf = (withLibrary, ...ids) => ({ kind: 'pack', withLibrary, scenarioIds: new Set(ids) });
const heparinLimit = ({ drugs }) => drugs.find(({ id }) => id === 'ICU:heparin').softMax;

test('a pack carries the chosen scenarios with their drugs, and no PIN or result', async () => {
  const source = await tablet(...termOfWork());
  const target = await tablet({ deleteCareAreas: 'all' });
  await target.take(await source.give(packOf(false, 'night-shift')));
  const { scenarios } = await target.contents();
  expect(scenarios).toEqual([ownScenario('night-shift', '=Night shift')]);
  expect(scenarios[0].drugs[0].name.en).toBe('Norepinephrine');
  expect(await source.give(packOf(true, 'night-shift', 'air'))).not.toMatch(
    new RegExp(`${PIN_HASH}|Learner Ñ|sessionId`),
  );
});

test('a pack overwrites only when told to, and can be undone', async () => {
  const pack = await (await tablet(...termOfWork())).give(packOf(true, 'night-shift', 'air'));
  const target = await tablet({ scenarios: [ownScenario('night-shift', 'Mine')] });
  await target.take(pack);
  const kept = await target.contents();
  expect([heparinLimit(kept), kept.scenarios.map(({ name }) => name.en)]).toEqual([
    2000,
    ['Air again', 'Mine'],
  ]);

  await target.take(pack, 'update');
  const updated = await target.contents();
  expect([heparinLimit(updated), updated.scenarios[1].name.en]).toEqual([1800, '=Night shift']);
  await target.desk.undo();
  expect(await target.contents()).toEqual(kept);
});

test('replacing gives the same library as the first tablet, and removes no scenario', async () => {
  const source = await tablet(...termOfWork());
  const target = await tablet({ scenarios: [ownScenario('mine', 'Mine')] });
  await target.take(await source.give(packOf(true)), 'replace');
  const { careAreas, drugs } = await source.contents();
  expect(await target.contents()).toMatchObject({
    careAreas,
    drugs,
    scenarios: [{ id: 'mine' }],
    settings: { defaultCareAreaId: 'PED' },
  });
});

test('two tablets that imported the same sheet do not double its entries', async () => {
  const [source, target] = [await tablet(), await tablet()];
  target.device.secrets.randomId();
  await source.take(sample('template'));
  await target.take(sample('area-report'));
  const before = await target.contents();
  expect(before.drugs).not.toEqual((await source.contents()).drugs);
  await target.take(await source.give(packOf(true)), 'update');
  expect(await target.contents()).toEqual(before);
});

test('any library comes out of a pack as it went in', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, async (library) => {
      const pack = { ...library, createdAt: 1, scenarios: [] };
      expect(await open(writePack(pack))).toEqual({ kind: 'pack', pack });
    }),
  );
});

test('a pack that could not be opened is not written', () => {
  const drugs = Array(20_001).fill(libraryDrug('ICU:heparin'));
  expect(() => writePack({ createdAt: 1, careAreas: [], drugs, scenarios: [] })).toThrow(
    'packTooLarge',
  );
});

describe('the version 1 sample', () => {
  const text = () => fixture('version1/pack.json').toString();

  test('opens whole', async () => {
    const { careAreas, drugs, scenarios } = JSON.parse(text());
    expect([careAreas.length, drugs.length, scenarios.length]).toEqual([7, 49, 14]);
    expect((await open(text())).pack).toMatchObject({ careAreas, drugs, scenarios });
  });

  test.each([
    ['a later version', '"version":1', '"version":2', 'newerVersion'],
    ['its end missing', /.{100}$/, '', 'damagedArchive'],
    ['a limit out of order', '"softMax":1800', '"softMax":18000', 'invalidRecord'],
    [
      'a drug whose care area is missing',
      '"careAreaId":"ICU"',
      '"careAreaId":"X"',
      'invalidRecord',
    ],
    ['one id twice', '"id":"MS:heparin"', '"id":"ICU:heparin"', 'invalidRecord'],
  ])('is refused with %s', async (_what, from, to, code) => {
    await expect(open(text().replace(from, to))).rejects.toMatchObject({ code });
  });
});
