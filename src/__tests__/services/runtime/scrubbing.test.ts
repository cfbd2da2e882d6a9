import { nodeDriver, openNodeDatabase, prepareDatabase } from '@dev/database/nodeDatabase';

import { seconds } from '@/__tests__/support/bedside';
import { liveBedside } from '@/__tests__/support/liveBedside';
import { repeatedEvents, storedSession } from '@/__tests__/support/records';
import { openSqliteRepository } from '@/services/storage/sqliteRepository';

/** The app on real SQLite with three sessions. `disk` counts rebuilds, and can refuse them. */
async function withHistory() {
  const sessions = ['a', 'b', 'c'].map((id) => storedSession(id, repeatedEvents(50)));
  const { db } = await openNodeDatabase(await prepareDatabase(...sessions));
  const driver = nodeDriver(db);
  const disk = {
    rebuilds: 0,
    isFull: false,
    hasDeletedPages: () => db.pragma('freelist_count', { simple: true }) > 0,
  };
  async function execAsync(sql) {
    if (sql === 'VACUUM' && disk.isFull) throw new Error('database or disk is full');
    if (sql === 'VACUUM') disk.rebuilds += 1;
    await driver.execAsync(sql);
  }
  const repository = await openSqliteRepository({ ...driver, execAsync });
  return { disk, bedside: await liveBedside({ repository }) };
}

test('deleting waits for no rebuild, and one rebuild follows a run of deletions', async () => {
  const { disk, bedside } = await withHistory();
  await bedside.history.deleteSession('a');
  await bedside.pass(seconds(6));
  await bedside.history.deleteSession('b');
  await bedside.pass(seconds(6));
  expect(disk.rebuilds).toBe(0);
  await bedside.pass(seconds(4));
  expect(disk.rebuilds).toBe(1);
  expect(disk.hasDeletedPages()).toBe(false);
  expect((await bedside.history.listSessions()).items).toMatchObject([{ id: 'c' }]);
});

test('a scrub that a crash cut short is done after the next launch, and only once', async () => {
  const { disk, bedside } = await withHistory();
  await bedside.history.deleteSession('a');
  expect(disk.hasDeletedPages()).toBe(true);
  const reopened = await bedside.crash();
  await reopened.pass(seconds(10));
  expect(disk.hasDeletedPages()).toBe(false);
  await (await reopened.crash()).pass(seconds(10));
  expect(disk.rebuilds).toBe(1);
});

test('with no room to rebuild, the deletion stands and the scrub stays owed', async () => {
  const { disk, bedside } = await withHistory();
  disk.isFull = true;
  expect(await bedside.history.deleteSession('a')).toEqual({ saved: true });
  await bedside.pass(seconds(10));
  expect((await bedside.history.listSessions()).items).toHaveLength(2);
  expect(disk.hasDeletedPages()).toBe(true);
  disk.isFull = false;
  await (await bedside.crash()).pass(seconds(10));
  expect(disk.hasDeletedPages()).toBe(false);
});

test("a scrub does not hold up a running infusion's record", async () => {
  const { disk, bedside } = await withHistory();
  await bedside.history.deleteSession('a');
  await bedside.program({ rate: 100, vtbi: 100 }).pass(seconds(30));
  expect(disk.rebuilds).toBe(0);
  bedside.runtime.session.newPatient();
  await bedside.pass(seconds(10));
  expect(disk.rebuilds).toBe(1);
});
