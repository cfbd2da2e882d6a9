import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fromRoot } from '../../../scripts/lib/paths';
import { onNorepinephrine } from '../support/scenes';
import { activityOf, appUrl, openApp, openPump, openTab } from './support/app';
import { openPanel, runScenario } from './support/panel';
import { lightOf } from './support/pump';
import { openAt } from './support/scene';
import { listenTo } from './support/sound';
import { tap, tapLabel } from './support/touch';

/** A fresh install, in a tab that `prepare` has altered first. */
async function openAfter(prepare) {
  const page = await openTab();
  await prepare(page);
  await page.goto(await appUrl());
  return page;
}

test('no request leaves the origin', async () => {
  const page = await openPump({ serviceWorkers: 'allow' });
  await runScenario(page, 2);
  await openPanel(page);
  for (const screen of ['library', 'log', 'debrief', 'settings']) {
    await tap(page, `open-${screen}`);
    await tapLabel(page, 'Back');
  }
  const sent = activityOf(page).requests.filter((url) => !url.startsWith('data:'));
  const origins = new Set(sent.map((url) => new URL(url).origin));
  expect([...origins]).toEqual([new URL(await appUrl()).origin]);
});

test("the pump's first load asks for none of the instructor's code", async () => {
  const page = await openPump();
  await tap(page, 'key-channel-select');
  const scripts = () =>
    activityOf(page).requests.flatMap((url) => /(\w+)-\w+\.js$/.exec(url)?.[1] ?? []);
  await page.waitForLoadState('networkidle');
  expect(scripts()).toEqual(['index', 'filePoolWatch', 'worker', 'motionLibraries']);
  await openPanel(page);
  expect(scripts()).toEqual([
    'index',
    'filePoolWatch',
    'worker',
    'motionLibraries',
    'deferredScreens',
  ]);
});

test('the pump works, if the motion libraries cannot be fetched, and an alarm fetches them again', async () => {
  const page = await openAt(onNorepinephrine().inject('A', 'air'));
  await page.route('**/motionLibraries-*.js', (route) => route.abort());
  await page.reload();
  await tap(page, 'resume-session', 'key-silence');
  expect(await page.getByTestId('light-A').isVisible()).toBe(true);
  expect(await page.getByRole('timer').count()).toBe(1);
  expect((await lightOf(page, 'A')).hertz).toBe(0);

  await page.unroute('**/motionLibraries-*.js');
  await openPanel(page);
  await tap(page, 'new-patient', 'instructor-close');
  await page.waitForFunction(() => !document.querySelector('[data-testid="alarm-banner"]'));
  await openPanel(page);
  await tap(page, 'power-battery');
  await page.getByTestId('battery-level').fill('5');
  await tap(page, 'instructor-close');
  await page.waitForFunction(() => document.getAnimations().length > 0);
  expect((await lightOf(page, 'A')).hertz).toBeGreaterThan(0);
});

test("the instructor's screens and Reanimated are in late scripts, and not in the first", () => {
  const folder = fromRoot('dist/_expo/static/js/web');
  const screens = ['instructor-panel', 'drug-row', 'log-events', 'missed-check', 'import-preview'];
  const codeOf = (name) => {
    const file = readdirSync(folder).find((each) => each.startsWith(name) && each.endsWith('.js'));
    return readFileSync(path.join(folder, file), 'utf8');
  };
  const screensIn = (name) => screens.filter((testId) => codeOf(name).includes(testId));
  expect(screensIn('deferredScreens')).toEqual(screens);
  expect(screensIn('index')).toEqual([]);
  const hasReanimated = (name) => codeOf(name).includes('[Reanimated]');
  expect(['index', 'motionLibraries'].map(hasReanimated)).toEqual([false, true]);
});

test('keys beep, a refused key beeps twice, and the highest alarm sounds until silenced', async () => {
  const page = await openAt(onNorepinephrine());
  const hear = await listenTo(page);
  await tap(page, 'key-restart');
  await hear('play refusal');
  await tap(page, 'key-channel-select');
  await hear('play key');

  await openPanel(page);
  for (const [kind, priority] of Object.entries({
    nearEnd: 'low',
    doorOpen: 'medium',
    air: 'high',
  })) {
    await tap(page, `inject-A-${kind}`);
    await hear(`loop ${priority}`);
  }
  await tap(page, 'instructor-close', 'key-silence');
  await hear('stop high');
});

test('an alarm whose tone fails to load still shows its words', async () => {
  const page = await openAfter((tab) => tab.route('**/*.wav', (route) => route.abort()));
  await tap(page, 'disclaimer-accept');
  await openPanel(page);
  await tap(page, 'inject-A-air', 'instructor-close');
  expect(await page.getByTestId('alarm-banner').innerText()).toMatch(/air in line/i);
});

test('the screen is kept awake, and again after the browser has let it go', async () => {
  const page = await openAfter((tab) =>
    tab.addInitScript(() => {
      window.wakeLocks = [];
      navigator.wakeLock.request = async () => wakeLocks[wakeLocks.push(new EventTarget()) - 1];
    }),
  );
  await tap(page, 'disclaimer-accept', 'key-channel-select');
  expect(await page.evaluate(() => wakeLocks.length)).toBe(1);
  await page.evaluate(() => wakeLocks[0].dispatchEvent(new Event('release')));
  await tap(page, 'key-cancel');
  expect(await page.evaluate(() => wakeLocks.length)).toBe(2);
});

test('the app asks for persistent storage, and Settings says when it was declined', async () => {
  const persist = jest.fn(() => false);
  const page = await openAfter(async (tab) => {
    await tab.exposeFunction('persist', persist);
    await tab.addInitScript(() => (navigator.storage.persist = () => window.persist()));
  });
  await tap(page, 'disclaimer-accept');
  await openPanel(page);
  await tap(page, 'open-settings');
  await page.getByText('The browser did not give persistent storage').waitFor();
  expect(persist).toHaveBeenCalled();
});

test('over plain HTTP the app says why nothing is saved, and the pump still works', async () => {
  const page = await openApp({ path: (await appUrl()).replace('localhost', 'school.test') });
  await page.getByText('This page came over plain HTTP').waitFor();
  await tapLabel(page, 'Continue without saving');
  await tap(page, 'disclaimer-accept');
  await runScenario(page, 2);
  expect(await page.getByTestId('module-A').innerText()).toContain('Norepinephrine');
});

test('a window that is given no storage says so', async () => {
  // As Safari and Firefox answer in a private window.
  const page = await openAfter((tab) =>
    tab.addInitScript(() => {
      navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
    }),
  );
  const message = await page.getByText('as happens in a private window').innerText();
  expect(message).toContain('Open InfuDojo in an ordinary window');
});

test.each([
  ['es-ES', ','],
  ['es-MX', '.'],
])('in %s the decimal key reads "%s" on the first launch and the next', async (locale, mark) => {
  const page = await openPump({ locale });
  expect(await page.getByTestId('key-point').innerText()).toBe(mark);
  await page.reload();
  expect(await page.getByTestId('key-point').innerText()).toBe(mark);
});
