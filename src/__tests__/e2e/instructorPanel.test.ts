import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';

import { fourChannels, inScenario, onNorepinephrine } from '../support/scenes';
import { openPump } from './support/app';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { openAt } from './support/scene';
import { tap, tapLabel } from './support/touch';

const channel = (panel, slot) => panel.getByRole('group', { name: `Channel ${slot}` });

function busyScenario() {
  const bedside = inScenario('wrong-weight').attach('B').attach('C', 'syringe').attach('D');
  return bedside.inject('B', 'air').inject(null, 'lowBattery');
}

test('every alarm is injected in one tap, and its cause cleared in another', async () => {
  const page = await openAt(fourChannels());
  const panel = await openPanel(page);
  const clearCause = panel.getByRole('button', { name: /Clear cause/ });
  for (const kind of INJECTABLE_ALARMS) {
    await tap(page, `inject-D-${kind}`);
    await clearCause.last().tap();
    expect([kind, await clearCause.count()]).toEqual([kind, 0]);
  }
});

test('the panel sets the modules, the clock and the power, and starts a new patient', async () => {
  const page = await openAt(onNorepinephrine());
  const panel = await openPanel(page);
  const level = page.getByTestId('battery-level');
  await tap(page, 'attach-B-syringe', 'attach-C-pump', 'detach-C');
  await panel.getByRole('slider').tap();
  expect(Number(await level.inputValue())).toBeCloseTo(50, -1);

  await level.fill('11');
  await tap(page, 'power-battery', 'speed-60');
  await panel.getByRole('button', { name: /^Low battery ?Clear cause/ }).waitFor();
  await tap(page, 'new-patient');
  expect(await level.inputValue()).toBe('100');
  expect(await page.getByTestId('speed-1').isChecked()).toBe(true);

  await tap(page, 'instructor-close');
  expect(await page.getByTestId('module-A').innerText()).not.toContain('Norepinephrine');
  expect(await page.getByTestId('module-B').count()).toBe(1);
  expect(await page.getByTestId('module-C').count()).toBe(0);
});

test('a live order and a stronger bag show as ordered against delivered', async () => {
  const page = await openAt(onNorepinephrine());
  const panel = await openPanel(page);
  await tapLabel(panel, 'New order');
  await tapLabel(page, /^Drug: /);
  await page.getByRole('dialog', { name: 'Drug' }).getByLabel('Search').fill('norep');
  await tapLabel(page, 'Norepinephrine', 'radio');
  await page.getByRole('textbox', { name: /^Dose/ }).fill('0.1');
  await tapLabel(page, 'Give order');
  expect(await channel(panel, 'A').innerText()).toMatch(/as ordered\s0.1\smcg/);

  await tap(page, 'hang-A');
  await tapLabel(page, /^Drug: /);
  await page.getByRole('dialog', { name: 'Drug' }).getByLabel('Search').fill('norep');
  await tapLabel(page, /16 mg/, 'radio');
  await tapLabel(page, 'Hang');
  expect(await channel(panel, 'A').innerText()).toMatch(/too much\s0.4\smcg/);
});

test('the runner steps forward and back, stops, and runs again', async () => {
  const page = await openAt(inScenario('pressor-occlusion'));
  const panel = await openPanel(page);
  await tap(page, 'scenario-next');
  expect(await panel.innerText()).toMatch(/Step 1 of 3\s“He has just been turned/);
  await tap(page, 'scenario-previous');
  expect(await channel(panel, 'A').innerText()).toContain('Infusing');
  await tap(page, 'scenario-stop');
  await tapLabel(panel, 'Open the debrief');
  await page.getByTestId('finding').first().waitFor();
  await tapLabel(page, 'Back');
  await tapLabel(panel, 'Run again');
  await panel.waitFor({ state: 'detached' });
  expect(await (await openPanel(page)).innerText()).toMatch(/Next step in 0:\d\d/);
});

describe.each(['en-US', 'es-ES'])('in %s', (locale) => {
  test('a tablet shows every control without scrolling, either way up', async () => {
    const page = await openAt(busyScenario(), { locale });
    const panel = await openPanel(page);
    for (const [width, height] of [
      [1180, 820],
      [820, 1180],
    ]) {
      await page.setViewportSize({ width, height });
      expect(await axeViolations(page)).toEqual([]);
      const hidden = await panel
        .getByTestId('panel-body')
        .evaluate((body) => body.scrollHeight - body.clientHeight);
      expect([width, hidden]).toEqual([width, 0]);
    }
  });
});

test('on a phone the panel and its sheets break no accessibility rule', async () => {
  const page = await openPump({ size: 'smallPhone' });
  const panel = await openPanel(page);
  expect(await axeViolations(page)).toEqual([]);
  for (const name of ['Fault, channel A', 'Hang, channel A', 'New order', 'Cue to learner']) {
    await tapLabel(panel, name);
    expect(await axeViolations(page)).toEqual([]);
    await page.keyboard.press('Escape');
  }
  expect(await panel.isVisible()).toBe(true);
});

test.each(['landscape', 'phone'])(
  'the panel, the list and the log take 200%% text: %s',
  async (size) => {
    const page = await openAt(busyScenario(), { size, locale: 'es-ES' });
    await openPanel(page);
    await doubleText(page);
    expect(await cutOffTexts(page)).toEqual([]);
    for (const [link, content] of [
      ['open-scenarios', 'run-scenario-1'],
      ['open-log', 'log-events'],
    ]) {
      await tap(page, link);
      await page.getByTestId(content).waitFor();
      expect(await cutOffTexts(page)).toEqual([]);
      await tapLabel(page, 'Atrás');
    }
  },
);
