import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { openNodeDatabase, prepareDatabase } from '@dev/database/nodeDatabase';

import { DATABASE_NAME } from '@/services/storage/migrations';
import { seededRandom } from '@/utils/seededRandom';

import { builtInScenario } from '../../support/plays';
import { appUrl } from '../support/app';
import { putDatabase, takeDatabase } from '../support/database';
import { withProfile } from '../support/profile';
import { centreOf } from '../support/touch';
import { namesIn, TASKS } from './tasks';

/** The database says English, so English on this device shows that the app has read it. */
const SPANISH_DEVICE = { locale: 'es-MX', reducedMotion: 'reduce' };

async function openApp(page) {
  await page.goto(await appUrl());
  await page.getByTestId('training-label').getByText('Training only').waitFor();
}

/** Lets the app open its database, which is when SQLite recovers it, and then reads the file. */
async function readStored(page) {
  await openApp(page);
  const { db } = await openNodeDatabase(await takeDatabase(page));
  const column = (sql) => db.prepare(sql).pluck().all();
  const records = (table) => column(`SELECT json FROM ${table}`).map((json) => JSON.parse(json));
  const [checkpoint] = records('checkpoint');
  const events = records('events');

  assert.equal(db.pragma('integrity_check', { simple: true }), 'ok');
  const gaps = column('SELECT 1 FROM events GROUP BY session_id HAVING count(*) != max(seq)');
  assert.equal(gaps.length, 0, 'A log has a gap');
  const logged = events.filter(({ sessionId }) => sessionId === checkpoint?.sessionId);
  assert.equal(logged.length, checkpoint?.state.lastSeq ?? 0, 'The checkpoint and log disagree');
  const stored = { drugs: records('drugs'), scenarios: records('scenarios'), events, checkpoint };
  db.close();
  return stored;
}

/** Taps, and kills the browser after the delay or the moment that the screen says "saved". */
async function tapAndKill(page, { control, shown = '/nothing' }, delayMs) {
  const devtools = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  await control.tap({ trial: true });
  const { x, y } = await centreOf(control);
  const isThere = (xpath) => document.evaluate(xpath, document).iterateNext() !== null;
  const saved = page.waitForFunction(isThere, shown).then(Boolean, () => false);
  const tapped = page.touchscreen.tap(x, y).catch(() => undefined);
  const wasShown = await Promise.race([saved, sleep(delayMs, false)]);

  const closed = page.context().waitForEvent('close');
  const killedAt = Date.now();
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await Promise.all([closed, tapped]);
  return { wasShown, killedAt };
}

function hasJournal(folder) {
  return readdirSync(path.join(folder, 'Default'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /File ?System/.test(entry.parentPath))
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)))
    .some((bytes) => bytes.indexOf(`/${DATABASE_NAME}-journal`) === 0);
}

/** Returns whether the task's write had been applied. */
function judge(task, { wasShown, killedAt }, before, after) {
  const holds = (names) => JSON.stringify(namesIn(after)) === JSON.stringify(names);
  const isApplied = holds({ ...namesIn(before), ...task.expected });
  assert.ok(isApplied || !wasShown, 'What was shown as saved is lost');
  assert.ok(isApplied || holds(namesIn(before)), 'A write is half applied');
  assert.ok(after.events.length >= before.events.length, 'Earlier events are lost');
  task.check?.(after, killedAt);
  return isApplied;
}

/** Kills one browser profile once for each seed, and throws at the first thing lost. */
export function crashRepeatedly(seeds, report) {
  return withProfile(async ({ folder, launch }) => {
    let page = await launch(SPANISH_DEVICE);
    const scenarios = [{ ...builtInScenario('door-open'), id: 'own', builtIn: false }];
    await putDatabase(page, await prepareDatabase({ scenarios, settings: { language: 'en' } }));
    let stored = await readStored(page);

    async function crashOnce(seed) {
      const name = Object.keys(TASKS)[seed % Object.keys(TASKS).length];
      const before = stored;
      await openApp(page);
      const task = await TASKS[name](page, seed, namesIn(before));
      const delayMs = seededRandom(seed).integer(0, task.withinMs);
      const kill = await tapAndKill(page, task, delayMs);
      const inTransaction = hasJournal(folder);
      page = await launch(SPANISH_DEVICE);
      stored = await readStored(page);
      const isApplied = judge(task, kill, before, stored);
      report({ seed, name, delayMs, inTransaction, wasShown: kill.wasShown, isApplied });
    }

    for (const seed of seeds) {
      await crashOnce(seed).catch((cause) => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
    }
  });
}
