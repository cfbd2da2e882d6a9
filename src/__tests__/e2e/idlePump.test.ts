import { setTimeout as pause } from 'node:timers/promises';

import { onNorepinephrine } from '../support/scenes';
import { openPump } from './support/app';
import { openAt } from './support/scene';
import { tap } from './support/touch';

/** Longer than the slowest thing that repeats while the pump works, which is its checkpoint. */
const WATCH_MS = 3000;
/** Start-up and the last write take a while to end, on a busy machine above all. */
const MOST_WATCHES = 8;

/** Each call says whether any script ran, or any style or layout was worked out, while it watched. */
async function watcherOf(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Performance.enable');
  const totals = async () => {
    const { metrics } = await devtools.send('Performance.getMetrics');
    const work = metrics.filter(({ name }) =>
      /^(ScriptDuration|(Layout|RecalcStyle)Count)$/.test(name),
    );
    return JSON.stringify(work);
  };
  return async function doesWork() {
    const before = await totals();
    await pause(WATCH_MS);
    return (await totals()) !== before;
  };
}

async function expectRest(page, doesWork) {
  let busyWatches = 0;
  while (busyWatches < MOST_WATCHES && (await doesWork())) busyWatches += 1;
  expect(busyWatches).toBeLessThan(MOST_WATCHES);
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
}

test('a pump that has just started runs no script and draws nothing', async () => {
  const page = await openPump();
  await expectRest(page, await watcherOf(page));
});

test('the work of an infusion ends when its channel is turned off', async () => {
  const page = await openAt(onNorepinephrine());
  const doesWork = await watcherOf(page);
  expect(await doesWork()).toBe(true);
  await tap(page, 'key-channel-off');
  await expectRest(page, doesWork);
});
