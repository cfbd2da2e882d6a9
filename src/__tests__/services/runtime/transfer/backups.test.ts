import fc from 'fast-check';

import { debriefOf } from '@/services/debrief/debrief';
import { MAX_FILE_MB, MEGABYTE } from '@/services/transfer/fileLimits';

import { anyLibrary } from '../../../support/anyLibrary';
import { libraryDrug } from '../../../support/bedside';
import { fixture, open } from '../../../support/importing';
import { repeatedEvents, storedSession } from '../../../support/records';
import { simulate } from '../../../support/simulation';
import { PIN_HASH, tablet, termOfWork } from '../../../support/tablet';

const BACKUP = { kind: 'backup' };

test('a backup gives an empty device the same library, scenarios and debriefs, but no PIN', async () => {
  const source = await tablet(...termOfWork());
  const backup = await source.give(BACKUP);
  const target = await tablet();
  await target.take(backup);
  const [original, restored] = [await source.contents(), await target.contents()];
  expect(restored).toEqual(original);
  expect(debriefOf(restored.events[1])).toEqual(debriefOf(original.events[1]));
  expect(backup).not.toMatch(new RegExp(`${PIN_HASH}|pinHash`));
  expect(target.runtime.settings.store.getState().pinHash).toBeNull();
});

test('any library and any session come back from a backup', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyLibrary,
      fc.nat(),
      async ({ careAreas, drugs, defaultCareAreaId }, seed) => {
        const library = {
          deleteCareAreas: 'all',
          careAreas,
          drugs,
          settings: { defaultCareAreaId },
        };
        const source = await tablet(library, storedSession('any', simulate(seed).events));
        const target = await tablet();
        await target.take(await source.give(BACKUP));
        expect(await target.contents()).toEqual(await source.contents());
      },
    ),
    { numRuns: 15 },
  );
});

test('a backup of 100,000 events, far past the limit of a pack, is restored', async () => {
  const source = await tablet(storedSession('long', repeatedEvents(100_000)));
  const backup = await source.give(BACKUP);
  expect(backup.length).toBeGreaterThan(2 * MAX_FILE_MB * MEGABYTE);
  const target = await tablet();
  await target.take(backup);
  expect((await target.give(BACKUP)) === backup).toBe(true);
});

describe('on a device that has work of its own', () => {
  const ownWork = () => [
    { drugs: [{ ...libraryDrug('ICU:heparin'), softMax: 900 }], settings: { pinHash: 'mine' } },
    storedSession('monday', repeatedEvents(3), { label: 'Mine' }),
    storedSession('friday', repeatedEvents(5)),
  ];

  test('a restore only adds, unless it is told to overwrite', async () => {
    const target = await tablet(...ownWork());
    const { drugs, settings, sessions } = await target.contents();
    await target.take(await (await tablet(...termOfWork())).give(BACKUP));
    expect(await target.contents()).toMatchObject({
      drugs,
      settings,
      sessions: [...sessions, { id: 'tuesday' }],
      scenarios: [{ id: 'air' }, { id: 'night-shift' }],
    });
  });

  test('replacing keeps its PIN and its other sessions', async () => {
    const source = await tablet(...termOfWork());
    const target = await tablet(...ownWork());
    await target.take(await source.give(BACKUP), 'replace');
    const { sessions, events, ...rest } = await target.contents();
    expect({ ...rest, sessions: sessions.slice(1), events: events.slice(1) }).toEqual(
      await source.contents(),
    );
    expect([sessions[0].id, target.runtime.settings.store.getState().pinHash]).toEqual([
      'friday',
      'mine',
    ]);
  });

  test('a session that has gone on since the backup loses no event', async () => {
    const app = await tablet(storedSession('live', repeatedEvents(3)));
    const backup = await app.give(BACKUP);
    await app.runtime.storage.commit(storedSession('live', repeatedEvents(9)));
    await app.take(backup, 'replace');
    expect((await app.contents()).events[0]).toHaveLength(9);
  });
});

describe('the version 1 sample', () => {
  const text = () => fixture('version1/backup.jsonl').toString();

  test('is restored whole', async () => {
    const records = text()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const valuesOf = (wanted) =>
      records.filter(({ kind }) => kind === wanted).map(({ value }) => value);
    const app = await tablet();
    await app.take(text());
    const { drugs, scenarios, sessions, events, settings } = await app.contents();
    expect([drugs.length, scenarios.length, sessions.length]).toEqual([49, 2, 2]);
    expect(drugs).toEqual(expect.arrayContaining(valuesOf('drug')));
    expect(scenarios).toEqual(expect.arrayContaining(valuesOf('scenario')));
    expect(events.flat()).toEqual(expect.arrayContaining(valuesOf('event')));
    expect(settings).toMatchObject(valuesOf('settings')[0]);
  });

  test.each([
    ['a later version', '"version":1', '"version":2', 'newerVersion'],
    ['its end cut off', /[^]{500}$/, '', 'incompleteBackup'],
    ['a line missing', /\{"kind":"event".*\n/, '', 'incompleteBackup'],
    ['a spoilt record', '"softMax":1800', '"softMax":"x"', 'invalidRecord'],
  ])('is refused with %s', async (_what, from, to, code) => {
    await expect(open(text().replace(from, to))).rejects.toMatchObject({ code });
  });
});
