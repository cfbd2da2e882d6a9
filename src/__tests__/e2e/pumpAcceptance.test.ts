import { appUrl, openApp, openPump, openTab } from './support/app';
import { openPanel } from './support/panel';
import {
  chooseDrug,
  confirmAndStart,
  enter,
  lightOf,
  NOREPINEPHRINE,
  textOf,
  waitForText,
} from './support/pump';
import { listenTo } from './support/sound';
import { tap, tapLabel } from './support/touch';

const YELLOW = 'rgb(255, 211, 77)';
const RED = 'rgb(240, 52, 44)';

/** Its clock runs as usual, and `page.clock.runFor` stands in for a long wait. */
async function openWithClock() {
  const page = await openTab();
  await page.clock.install();
  await page.goto(await appUrl());
  await tap(page, 'disclaimer-accept');
  return page;
}

/** From here on, only `runFor` lets time pass, however slow the machine is. */
async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

async function startBasicInfusion(page) {
  await chooseDrug(page, 'Basic infusion');
  await enter(page, '125', '100');
  await confirmAndStart(page);
  return page;
}

async function instruct(page, ...testIds) {
  await openPanel(page);
  await tap(page, ...testIds, 'instructor-close');
}

async function openLog(page) {
  await openPanel(page);
  await tap(page, 'open-log');
  return page.getByRole('log');
}

test('a fresh install shows the disclaimer, one idle pump module and an empty log', async () => {
  const page = await openApp();
  await page.getByText(/for training and education only/).waitFor();
  await tap(page, 'disclaimer-accept');
  expect(await page.getByTestId(/^module-[A-D]$/).allTextContents()).toEqual([
    expect.stringMatching(/Pump module.*Idle/),
  ]);
  expect(await textOf(page, 'display')).toContain('Press CHANNEL SELECT');
  await openLog(page);
  await page.getByText('No events yet.').waitFor();
});

test.each(['landscape', 'phone'] as const)(
  '80 kg at 0.1 mcg/kg/min runs at 30 mL/h, in 14 touches from a loaded set (%s)',
  async (size) => {
    const page = await openPump({ size });
    await tap(page, 'module-A', 'module-A-door', 'module-A-door');
    const touches = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      addEventListener('touchstart', () => counter.count++);
      return counter;
    });
    await tapLabel(page, NOREPINEPHRINE);
    await enter(page, '80', '0.1', '250');
    expect(await textOf(page, 'draft-rate')).toBe('30');
    expect(await textOf(page, 'draft-duration')).toBe('8 h 20 min');
    await tapLabel(page, 'Confirm');
    await tap(page, 'key-start');
    expect(await textOf(page, 'module-A-rate')).toBe('30');
    expect(await touches.jsonValue()).toEqual({ count: 14 });
    await waitForText(page, 'module-A-volume', /^0\.\d+$/);
  },
);

test('a dose above the soft limit starts once confirmed, and the override is logged', async () => {
  const page = await openPump();
  await chooseDrug(page, NOREPINEPHRINE);
  await enter(page, '80', '0.5');
  expect(await textOf(page, 'display')).toContain('Dose above soft limit — confirm?');
  await tapLabel(page, 'Yes');
  await enter(page, '250');
  await confirmAndStart(page);
  expect(await textOf(page, 'module-A')).toMatch(/150.*Infusing/);
  await (await openLog(page)).getByText('Soft limit override').waitFor();
});

test('a dose above the hard limit is refused and logged, and programming goes on', async () => {
  const page = await openPump();
  await chooseDrug(page, NOREPINEPHRINE);
  await enter(page, '80', '2');
  expect(await textOf(page, 'next-action')).toBe(
    'Refused: 2 mcg/kg/min is above the hard limit of 1 mcg/kg/min.',
  );
  expect(await textOf(page, 'module-A')).toContain('Programming');
  await (await openLog(page)).getByText('Blocked by a hard limit').waitFor();
});

test('100 mL at 125 mL/h and 60x nears its end, then completes into KVO by 48 s', async () => {
  const page = await openWithClock();
  await instruct(page, 'speed-60');
  await chooseDrug(page, 'Basic infusion');
  await enter(page, '125', '100');
  await stopClock(page);
  await confirmAndStart(page);
  await page.clock.runFor(42_500);
  expect(await page.getByTestId('alarm-banner').count()).toBe(0);
  await page.clock.runFor(1000);
  expect(await textOf(page, 'alarm-banner')).toBe('! A · Near end of infusion');
  await page.clock.runFor(5000);
  expect(await textOf(page, 'alarm-banner')).toBe('!!! A · Infusion complete · KVO');
  expect(await textOf(page, 'module-A-rate')).toBe('1');
  expect(await textOf(page, 'module-A-volume')).toBe('100');
});

test('an open door has the medium tone and a yellow light, and must be shut for RESTART', async () => {
  const page = await startBasicInfusion(await openPump());
  const hear = await listenTo(page);
  await instruct(page, 'inject-A-doorOpen');
  await hear('loop medium');
  expect(await lightOf(page, 'A')).toEqual({ color: YELLOW, hertz: 0.625 });
  await tap(page, 'key-restart');
  expect(await textOf(page, 'next-action')).toBe('The door is still open.');
  const stoppedAt = await textOf(page, 'module-A-volume');

  await tap(page, 'module-A-door', 'key-restart');
  await hear('stop medium');
  expect(await textOf(page, 'module-A')).toContain('Infusing');
  await waitForText(page, 'module-A-volume', new RegExp(`^(?!${stoppedAt}$)`));
});

test('SILENCE stops the tone of an air alarm for 120 s, and the light goes on flashing', async () => {
  const page = await startBasicInfusion(await openWithClock());
  const hear = await listenTo(page);
  await instruct(page, 'inject-A-air');
  await hear('loop high');
  await stopClock(page);
  await tap(page, 'key-silence');
  await hear('stop high');
  expect(await lightOf(page, 'A')).toEqual({ color: RED, hertz: 2 });
  await page.clock.runFor(119_500);
  expect(await page.getByRole('timer').textContent()).toBe('0:01');
  await page.clock.runFor(1000);
  await hear('loop high');

  await tapLabel(page, 'Prime/clear air');
  await tap(page, 'key-restart');
  expect(await textOf(page, 'module-A')).toContain('Infusing');
});

test('from 11% on battery the low alarm fires, and at 0% the channel stops', async () => {
  const page = await startBasicInfusion(await openWithClock());
  await openPanel(page);
  await page.getByTestId('battery-level').fill('11');
  await stopClock(page);
  await tap(page, 'power-battery', 'speed-60', 'instructor-close');
  await page.clock.runFor(1500);
  expect(await textOf(page, 'display')).toContain('Battery · 10%');
  expect(await textOf(page, 'alarm-banner')).toBe('!! Low battery');
  await page.clock.runFor(10_000);
  expect(await textOf(page, 'alarm-banner')).toBe('!!! Battery depleted · stopped');
  expect(await textOf(page, 'module-A')).toContain('Stopped');

  await tapLabel(page, 'Plug in the mains lead');
  await tap(page, 'key-restart');
  expect(await textOf(page, 'module-A')).toContain('Infusing');
});

test('in Spanish the keys, the alarms and the log read in Spanish', async () => {
  const page = await openPump();
  await openPanel(page);
  await tap(page, 'inject-A-air', 'open-settings', 'language-es', 'back-to-pump');
  await waitForText(page, 'key-restart', 'REANUDAR');
  expect(await textOf(page, 'alarm-banner')).toBe('!!! A · Aire en línea · detenido');
  await (await openLog(page)).getByText('Alarma activada').waitFor();
});

test('a running module is not released until its channel is stopped', async () => {
  const page = await startBasicInfusion(await openPump());
  await tap(page, 'module-A-release');
  await page.getByText('Stop the channel first.').waitFor();
  expect(await textOf(page, 'module-A')).toContain('Infusing');
  await tap(page, 'key-channel-off', 'module-A-release');
  expect(await textOf(page, 'display')).toContain('No module attached');
});
