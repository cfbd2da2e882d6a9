import { openNodeDatabase, prepareDatabase } from '@dev/database/nodeDatabase';

import { builtInDrugs } from '@/services/clinical/builtInLibrary';
import { DATABASE_VERSION } from '@/services/storage/migrations';

import { appUrl, openPump, openTab } from './support/app';
import { openWithDatabase, putDatabase, takeDatabase } from './support/database';
import { axeViolations } from './support/look';
import { openPanel, runScenario } from './support/panel';
import { withProfile } from './support/profile';
import { pass } from './support/time';
import { tap, tapLabel, tapNumber } from './support/touch';

const ML_PER_SECOND = 0.25;

async function startBasicInfusion(page) {
  await tap(page, 'key-channel-select', 'module-A-door', 'module-A-door');
  await tapLabel(page, 'Basic infusion');
  await tapNumber(page, '900');
  await tap(page, 'key-enter');
  await tapNumber(page, '500');
  await tap(page, 'key-enter', 'key-enter', 'key-start');
}

async function infusedMl(page) {
  return Number((await page.getByTestId('module-A-volume').innerText()).match(/[\d.]+/)[0]);
}

async function infuse(page, volumeMl) {
  while ((await infusedMl(page)) < volumeMl) await pass(page, 200);
  return infusedMl(page);
}

test('an infusion resumes after a reload, within five seconds of where it was', async () => {
  const page = await openPump();
  await startBasicInfusion(page);
  const beforeMl = await infuse(page, 2.5);
  await page.reload();
  await tap(page, 'resume-session');
  expect(await infusedMl(page)).toBeGreaterThan(beforeMl - 5 * ML_PER_SECOND);
  expect(await page.getByTestId('module-A-rate').innerText()).toContain('900');
});

test('a scenario resumes at its step, unnamed, and can still be rewound', async () => {
  const page = await openPump();
  await runScenario(page, 3);
  await openPanel(page);
  await tap(page, 'scenario-next', 'instructor-close');
  await page.getByTestId('alarm-banner').waitFor();
  await pass(page, 5000);
  await page.reload();

  await page.getByTestId('resume-session').waitFor();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/air in line/i);
  expect(await axeViolations(page)).toEqual([]);
  await tap(page, 'resume-session');
  expect(await page.getByTestId('alarm-banner').innerText()).toMatch(/air in line/i);
  await openPanel(page);
  await tap(page, 'scenario-previous');
  await page.getByTestId('alarm-banner').waitFor({ state: 'detached' });
});

test('a second tab says so and takes over when the first closes, and a reload does not', async () => {
  const first = await openPump();
  await startBasicInfusion(first);
  await infuse(first, 0.5);
  for (let reload = 0; reload < 5; reload += 1) {
    await first.reload();
    await tap(first, 'resume-session');
  }
  const second = await first.context().newPage();
  await second.goto(await appUrl());
  await second.getByText('InfuDojo is open elsewhere').waitFor();
  expect(await axeViolations(second)).toEqual([]);
  await first.close();
  await tap(second, 'resume-session');
  expect(await second.getByTestId('module-A-rate').innerText()).toContain('900');
});

test("the app waits for files that the last page's worker still holds", async () => {
  const first = await openPump();
  await startBasicInfusion(first);
  await infuse(first, 0.2);
  await first.goto(new URL('manifest.json', await appUrl()).href);
  await first.evaluate(() => {
    const hold = `(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const { value: file } = await pool.values().next();
      while (!(self.held = await file.createSyncAccessHandle().catch(() => null)));
      postMessage(null);
    })()`;
    window.holder = new Worker(URL.createObjectURL(new Blob([hold])));
    return new Promise((holding) => (window.holder.onmessage = () => holding()));
  });
  const second = await first.context().newPage();
  await second.goto(await appUrl());
  await pass(second, 3000);
  await first.close();
  await tap(second, 'resume-session');
  expect(await second.getByTestId('module-A-rate').innerText()).toContain('900');
});

test('the app saves after a first launch that died while SQLite was making its files', async () => {
  const page = await openTab();
  await page.goto(new URL('manifest.json', await appUrl()).href);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await page.goto(await appUrl());
  await tap(page, 'disclaimer-accept');
  const { repository } = await openNodeDatabase(await takeDatabase(page));
  expect(await repository.countDrugs({})).toBe(builtInDrugs().length);
});

async function newerDatabase() {
  const { db } = await openNodeDatabase(await prepareDatabase());
  db.pragma(`user_version = ${DATABASE_VERSION + 1}`);
  return db.serialize();
}

test.each([
  ['Your data is from a newer version', newerDatabase],
  ['Your saved data could not be opened', async () => (await prepareDatabase()).fill(7, 0, 200)],
])('"%s": the pump runs, and the file is left as it is', async (title, makeDatabase) => {
  const bytes = await makeDatabase();
  const page = await openWithDatabase(bytes);
  await page.getByRole('heading', { name: title }).waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(page, 'Continue without saving');
  await tap(page, 'disclaimer-accept');
  await startBasicInfusion(page);
  await infuse(page, 0.5);
  expect((await takeDatabase(page)).equals(bytes)).toBe(true);
});

test('with storage full the pump runs, the instructor is told, and the log is written later', () =>
  withProfile(async ({ launch }) => {
    const page = await launch();
    await putDatabase(page, await prepareDatabase());
    const { origin } = new URL(await appUrl());
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    await page.goto(origin);
    await startBasicInfusion(page);
    await infuse(page, 0.5);
    const warning = (await openPanel(page)).getByText('The log is not being saved');
    await warning.waitFor();

    await devtools.send('Storage.overrideQuotaForOrigin', { origin });
    await warning.waitFor({ state: 'hidden', timeout: 120_000 });
    const { db } = await openNodeDatabase(await takeDatabase(page));
    const codes = db.prepare("SELECT json ->> '$.detail.code' FROM events ORDER BY seq").pluck();
    expect(codes.all().join()).toMatch(/^doorOpened,.*programmed,.*started/);
  }));
