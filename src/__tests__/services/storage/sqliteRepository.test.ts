import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { nodeDriver, openNodeDatabase, prepareDatabase } from '@dev/database/nodeDatabase';

import { libraryDrug } from '@/__tests__/support/bedside';
import { liveBedside } from '@/__tests__/support/liveBedside';
import { builtInScenario } from '@/__tests__/support/plays';
import { repeatedEvents, storedSession } from '@/__tests__/support/records';
import { createSavedScenarios } from '@/services/runtime/data/savedScenarios';
import { limitFullWrites, MOST_FULL_WRITES } from '@/services/storage/limitFullWrites';
import { DATABASE_VERSION } from '@/services/storage/migrations';
import { drugsQuery, eventsQuery, scenariosQuery, sessionsQuery } from '@/services/storage/queries';
import { openSqliteRepository } from '@/services/storage/sqliteRepository';
import { seededRandom } from '@/utils/seededRandom';

const events = repeatedEvents(20);

test('a database from a newer version is left as it is', async () => {
  const { db } = await openNodeDatabase(await prepareDatabase());
  db.pragma(`user_version = ${DATABASE_VERSION + 1}`);
  const before = db.serialize();
  expect(await openSqliteRepository(nodeDriver(db))).toBe('newerVersion');
  expect(db.serialize().equals(before)).toBe(true);
});

test('a full disk refuses the whole transaction, and the next one works', async () => {
  const { db, repository } = await openNodeDatabase();
  db.pragma(`max_page_count = ${db.pragma('page_count', { simple: true }) + 40}`);
  const tooLong = storedSession('long', repeatedEvents(2000));
  await expect(repository.commit([tooLong])).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  await repository.commit([storedSession('short', events)]);
  expect(await repository.listSessions({})).toMatchObject([{ id: 'short' }]);
});

test('a full browser store is tried only so often, and can still be read', async () => {
  const { repository } = await openNodeDatabase();
  const commit = jest.fn().mockRejectedValue(new Error('QuotaExceededError: No space available'));
  const limited = limitFullWrites({ ...repository, commit });
  for (let write = 0; write < MOST_FULL_WRITES + 5; write += 1) {
    await expect(limited.commit([])).rejects.toThrow();
  }
  expect(commit).toHaveBeenCalledTimes(MOST_FULL_WRITES);
  expect(await limited.countDrugs({})).toBe(0);
});

test('no file keeps the label or the notes of a deleted session', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'infudojo-'));
  const { db, repository } = await openNodeDatabase(path.join(folder, 'app.db'));
  db.pragma('synchronous = OFF');
  // With this seed, zeroing alone leaves a copy.
  const random = seededRandom(82);
  const names = Array.from({ length: 100 }, (_, index) => `Learner ${index}.`);
  const sessionOf = (label, index) => {
    const note = () => ({ code: 'marked', note: label.repeat(random.integer(1, 40)) });
    const noted = events.slice(0, random.integer(1, 9)).map((e) => ({ ...e, detail: note() }));
    return storedSession(`s${index}`, noted, { label });
  };
  const isOnDisk = (text) =>
    readdirSync(folder).some((file) => readFileSync(path.join(folder, file)).includes(text));
  await repository.commit(names.map(sessionOf));
  expect(isOnDisk(names[0])).toBe(true);

  const remnants = [];
  for (let turn = 0; turn < names.length; turn += 1) {
    const index = (turn * 77) % names.length;
    await repository.commit([{ deleteSessions: [`s${index}`] }]);
    await repository.scrub();
    if (isOnDisk(names[index])) remnants.push(names[index]);
  }
  expect(db.pragma('freelist_count', { simple: true })).toBe(0);
  db.close();
  rmSync(folder, { recursive: true });
  expect(remnants).toEqual([]);
});

test.each([
  ['drugs', drugsQuery({ language: 'es', limit: 30 })],
  ["a care area's drugs", drugsQuery({ language: 'en', careAreaId: 'ICU', limit: 30 })],
  ['scenarios', scenariosQuery('summary', { limit: 30 })],
  ['sessions', sessionsQuery({ fromMs: 1, limit: 30 })],
  ['events', eventsQuery({ sessionId: 'a', newestFirst: true, limit: 30 })],
  ['events of a type', eventsQuery({ sessionId: 'a', types: ['alarm'], limit: 30 })],
])('the first page of %s is read from an index, with no sort', async (_, [text, ...values]) => {
  const { db } = await openNodeDatabase();
  const plan = JSON.stringify(db.prepare(`EXPLAIN QUERY PLAN ${text}`).all(...values));
  expect(plan).toContain('INDEX');
  expect(plan).not.toContain('TEMP B-TREE');
});

test('a record that cannot be read is reported and kept, and the others load', async () => {
  const scenarios = ['good', 'bad'].map((id) => ({ ...builtInScenario('door-open'), id }));
  const settings = { language: 'es', volume: 0.3 };
  const bytes = await prepareDatabase({ scenarios, settings }, storedSession('a', events));
  const { db, repository } = await openNodeDatabase(bytes);
  db.exec(`
    UPDATE drugs SET json = json_set(json, '$.hardMax', -1) WHERE id = 'ICU:heparin';
    UPDATE scenarios SET json = '{', summary = '{' WHERE id = 'bad';
    UPDATE events SET json = 'null' WHERE seq = 7;
    UPDATE settings SET json = '"loud"' WHERE id = 'volume';`);
  const damaged = db.serialize();

  const { runtime, history } = await liveBedside({ repository });
  const drugs = await runtime.library.allDrugs();
  expect(drugs.unreadable).toMatchObject([{ id: 'ICU:heparin' }]);
  expect(drugs.items).toContainEqual(libraryDrug('ICU:propofol'));
  const saved = createSavedScenarios(runtime.storage);
  expect(await saved.list()).toMatchObject({
    items: [{ id: 'good' }],
    unreadable: [{ id: 'bad' }],
  });
  expect(await saved.get('bad')).toMatchObject({ status: 'unreadable' });
  const log = await history.allEvents({ sessionId: 'a' });
  expect(log.items).toHaveLength(19);
  expect(log.unreadable).toMatchObject([{ id: '7' }]);
  expect(runtime.settings.store.getState()).toMatchObject({ language: 'es', volume: 0.8 });
  expect(db.serialize().equals(damaged)).toBe(true);
});
