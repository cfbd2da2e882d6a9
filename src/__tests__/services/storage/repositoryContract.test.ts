import { openNodeDatabase } from '@dev/database/nodeDatabase';
import { createMemoryRepository } from '@dev/standIns/repository';
import fc from 'fast-check';

import { careArea, idle, libraryDrug } from '@/__tests__/support/bedside';
import { builtInScenario } from '@/__tests__/support/plays';
import { repeatedEvents, storedSession } from '@/__tests__/support/records';
import { EVENT_TYPES } from '@/services/session/eventLog';

const OPEN = {
  'the in-memory stand-in': async () => createMemoryRepository(),
  SQLite: async () => (await openNodeDatabase()).repository,
};

const events = repeatedEvents(40);
const ids = (records) => records.map(({ id }) => id);
const value = (record) => JSON.parse(record.json);
const drug = (id, en, es = '', careAreaId = 'ICU') => ({
  ...libraryDrug('ICU:heparin'),
  id,
  careAreaId,
  name: { en, es },
});
const scenario = (id, updatedAt) => ({ ...builtInScenario('door-open'), id, updatedAt });
const checkpoint = (sessionId) => ({ sessionId, savedAt: 1, state: idle().state });

describe.each(Object.keys(OPEN))('%s', (name) => {
  let repository;
  const commit = (...changes) => repository.commit(changes);
  const drugIds = async (query) => ids(await repository.listDrugs({ language: 'en', ...query }));

  beforeEach(async () => {
    repository = await OPEN[name]();
  });

  test('saves, replaces and deletes a drug', async () => {
    const renamed = drug('a', `O'Neil "50%"; DROP TABLE drugs; µg 💉`);
    await commit({ drugs: [drug('a', 'First')] }, { drugs: [renamed] });
    expect(value(await repository.getDrug('a'))).toEqual(renamed);
    expect(await repository.countDrugs({})).toBe(1);
    await commit({ deleteDrugs: ['a'] });
    expect(await repository.getDrug('a')).toBeNull();
  });

  test('orders drugs by the name shown in each language, and searches both', async () => {
    const drugs = [
      drug('epi', 'EPINEPHrine', 'Adrenalina'),
      drug('dopa', 'DOPamine 5%', '', 'WARD'),
      drug('txa', 'Tranexamic acid', 'Ácido tranexámico'),
    ];
    await commit({ drugs });
    expect(await drugIds()).toEqual(['dopa', 'epi', 'txa']);
    expect(await drugIds({ language: 'es' })).toEqual(['txa', 'epi', 'dopa']);
    expect(await drugIds({ offset: 1, limit: 1 })).toEqual(['epi']);
    expect(await drugIds({ search: ' ACIDO ' })).toEqual(['txa']);
    expect(await drugIds({ search: '%' })).toEqual(['dopa']);
    expect(await repository.countDrugs({ careAreaId: 'ICU', search: 'ine' })).toBe(1);
  });

  test('keeps care areas in the order of their making, and deletes their drugs with them', async () => {
    const area = (id) => ({ ...careArea('ICU'), id });
    await commit({ careAreas: [area('WARD'), area('ICU')] }, { careAreas: [area('WARD')] });
    await commit({ drugs: [drug('a', 'A'), drug('b', 'B', '', 'WARD')] });
    expect(ids(await repository.listCareAreas())).toEqual(['WARD', 'ICU']);
    await commit({ deleteCareAreas: ['ICU'] });
    expect(await drugIds()).toEqual(['b']);
  });

  test('replaces a large library in one change', async () => {
    const many = Array.from({ length: 1000 }, (_, index) => drug(`d${index}`, `Drug ${index}`));
    await commit({ drugs: [drug('old', 'Old')] }, { deleteDrugs: 'all', drugs: many });
    expect(await repository.countDrugs({})).toBe(1000);
    await commit({ deleteDrugs: ids(many.slice(1)) });
    expect(await drugIds()).toEqual(['d0']);
  });

  test('lists scenarios and their summaries, last changed first', async () => {
    await commit({ scenarios: [scenario('old', 1), scenario('new', 3), scenario('mid', 2)] });
    await commit({ deleteScenarios: ['mid'] });
    expect(ids(await repository.listScenarios({}))).toEqual(['new', 'old']);
    expect(value(await repository.getScenario('old'))).toEqual(scenario('old', 1));
    const [summary] = (await repository.listScenarioSummaries({ offset: 1 })).map(value);
    expect(summary).toMatchObject({ id: 'old', name: scenario().name });
    expect(summary.steps).toBeUndefined();
  });

  test('lists sessions newest first, by date, with their counts', async () => {
    await commit(
      storedSession('a', events, { startedAt: 100 }),
      storedSession('b', events.slice(0, 3), { startedAt: 200 }),
      storedSession('c', idle().door('A').events, { startedAt: 300 }),
    );
    expect(ids(await repository.listSessions({ limit: 2 }))).toEqual(['c', 'b']);
    expect(ids(await repository.listSessions({ fromMs: 200, toMs: 300 }))).toEqual(['b']);
    expect(await repository.listSessions({ toMs: 300 })).toMatchObject([
      { id: 'b', eventCount: 3 },
      { id: 'a', eventCount: 40 },
    ]);
  });

  test('pages events by type and sequence number, either way', async () => {
    await commit(storedSession('a', events), storedSession('b', events));
    const position = fc.integer({ min: 0, max: 45 });
    const query = fc.record({
      types: fc.subarray([...EVENT_TYPES]),
      afterSeq: position,
      limit: position,
      newestFirst: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(query, async (asked) => {
        const wanted = events
          .filter(({ seq }) => seq > asked.afterSeq)
          .filter(({ type }) => asked.types.includes(type))
          .map(({ seq }) => String(seq));
        if (asked.newestFirst) wanted.reverse();
        const found = await repository.listEvents({ sessionId: 'a', ...asked });
        expect(ids(found)).toEqual(wanted.slice(0, asked.limit));
      }),
    );
  });

  test('never rewrites an event, so a batch can be written twice', async () => {
    const [first, second] = storedSession('a', events).events;
    await commit({ events: [first] }, { events: [{ ...first, wallTime: 0 }, second] });
    expect((await repository.listEvents({ sessionId: 'a' })).map(value)).toEqual([first, second]);
  });

  test('deletes a session with its events and its own checkpoint', async () => {
    await commit(storedSession('a', events), storedSession('b', events));
    await commit({ checkpoint: checkpoint('a') }, { checkpoint: checkpoint('b') });
    await commit({ deleteSessions: ['a'] });
    expect(await repository.getSession('a')).toBeNull();
    expect(await repository.listEvents({ sessionId: 'a' })).toEqual([]);
    expect(value(await repository.getCheckpoint())).toEqual(checkpoint('b'));
    await commit({ deleteSessions: ['b'] });
    expect(await repository.getCheckpoint()).toBeNull();
  });

  test('changes one setting or document and leaves the rest', async () => {
    await commit({ settings: { language: 'es', pinHash: 'x' }, documents: { a: [1], b: 2 } });
    await commit({ settings: { pinHash: null }, deleteDocuments: ['b'] });
    const settings = (await repository.listSettings()).map((record) => [record.id, value(record)]);
    expect(Object.fromEntries(settings)).toEqual({ language: 'es', pinHash: null });
    expect(value(await repository.getDocument('a'))).toEqual([1]);
    expect(await repository.getDocument('b')).toBeNull();
  });

  test('stores nothing of a transaction that fails, and shows none of it meanwhile', async () => {
    await commit({ drugs: [drug('kept', 'Kept')] });
    let readMeanwhile;
    async function* failing() {
      yield { deleteDrugs: 'all', drugs: [drug('new', 'New')] };
      readMeanwhile = drugIds();
      yield storedSession('a', events);
      throw new Error('damaged file');
    }
    await expect(repository.commit(failing())).rejects.toThrow('damaged file');
    expect(await readMeanwhile).toEqual(['kept']);
    expect(await drugIds()).toEqual(['kept']);
    expect(await repository.listSessions({})).toEqual([]);
  });
});
