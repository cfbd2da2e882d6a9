import { ownCopyOf, scenarioWithSteps } from '../support/ownScenarios';
import { openPump } from './support/app';
import { openEditor, openInEditor, stepCell, stepRow } from './support/editor';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { pass } from './support/time';
import { centreOf, tap, tapLabel } from './support/touch';

const field = (within, name) => within.getByRole('textbox', { name, exact: true });
const cues = (page) =>
  page.getByLabel('Cue', { exact: true }).evaluateAll((cells) => cells.map(({ value }) => value));
const focusedLabel = (page) =>
  page.evaluate(() => {
    const cell = document.activeElement;
    return `${cell.closest('[role=group]').ariaLabel}, ${cell.ariaLabel}`;
  });

async function pick(within, label, option) {
  await tapLabel(within, new RegExp(`^${label}: `));
  await tapLabel(within.page().getByRole('dialog'), new RegExp(`^${option}`), 'radio');
}

async function newScenarioWithSteps(offsets, options) {
  const page = await openPump(options);
  await openEditor(page, 'New scenario');
  await field(page, 'Name').fill('Air drill');
  for (const [index, offset] of offsets.entries()) {
    await tapLabel(page, 'Add step');
    await stepCell(page, index + 1, 'Time offset').fill(offset);
  }
  return page;
}

async function untilInView(target) {
  await target.page().waitForFunction(
    (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    },
    await target.elementHandle(),
  );
}

/** Real touch events. The finger lifts once `beforeLifting` is done. */
async function dragStep(page, position, toY, beforeLifting) {
  const { x, y } = await centreOf(page.getByTestId(`drag-step-${position}`));
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x, y }]);
  for (let move = 1; move <= 10; move++) {
    await touch('touchMove', [{ x, y: y + ((toY - y) * move) / 10 }]);
  }
  await beforeLifting?.();
  await touch('touchEnd', []);
}

const centre = (target) => target.evaluate((row) => row.scrollIntoView({ block: 'center' }));

test('a custom scenario is saved, run and stepped, and is still listed after a restart', async () => {
  const page = await newScenarioWithSteps(['0', '30']);
  await pick(stepRow(page, 2), 'Event', 'Air in line');
  await tapLabel(page, 'Save');
  await page.getByText('Step 2 · at 0:30').waitFor();
  await tapLabel(page, 'Run');

  const panel = await openPanel(page);
  await panel.getByText('Step 1 of 2').waitFor();
  await tap(page, 'scenario-next');
  await panel.getByText('Step 2 of 2').waitFor();
  await tap(page, 'instructor-close');
  expect(await page.getByTestId('alarm-banner').innerText()).toMatch(/air in line/i);

  await page.reload();
  await openEditor(page, 'Edit: Air drill');
  expect(await stepCell(page, 2, 'Time offset').inputValue()).toBe('0:30');
});

test('descending offsets block the save, and their rows are marked until they are put right', async () => {
  const page = await newScenarioWithSteps(['0', '1:30', '30'], { size: 'phone' });
  await centre(field(page, 'Name'));
  await tapLabel(page, 'Save');

  await untilInView(stepRow(page, 2).getByText(/Later than step 3/));
  await stepRow(page, 3)
    .getByText(/Earlier than step 2/)
    .waitFor();
  const grounds = await page
    .getByRole('group', { name: /^Step/ })
    .evaluateAll((rows) => rows.map((row) => getComputedStyle(row).backgroundColor));
  expect(grounds).toEqual(['rgb(255, 255, 255)', 'rgb(252, 236, 235)', 'rgb(252, 236, 235)']);
  expect(await axeViolations(page)).toEqual([]);

  await tapLabel(page, 'Move step 3 up');
  await page.getByText(/^Not saved/).waitFor({ state: 'hidden' });
  await tapLabel(page, 'Back');
  await tapLabel(page, 'Discard');
  await page.getByText('No saved scenarios — create one.').waitFor();
});

test('a row is dragged by touch, and the page scrolls while it is held at an edge', async () => {
  const page = await openInEditor(scenarioWithSteps(20));
  await centre(stepRow(page, 2));
  await dragStep(page, 1, (await centreOf(stepRow(page, 3))).y);
  await page.locator('[aria-label="Step 3"] [value="1"]').waitFor();
  expect((await cues(page)).slice(0, 4)).toEqual(['2', '3', '1', '4']);
  expect(await stepCell(page, 3, 'Time offset').inputValue()).toBe('0:00');

  const addStep = page.getByRole('button', { name: 'Add step' });
  await dragStep(page, 2, page.viewportSize().height - 5, () => untilInView(addStep));
  await page.locator('[aria-label="Step 20"] [value="3"]').waitFor();
});

test('Tab moves along a row, and Enter down a column', async () => {
  const page = await openInEditor(scenarioWithSteps(2));
  await stepCell(page, 1, 'Time offset').tap();
  const visited = [];
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Tab', 'Enter', 'Shift+Tab']) {
    await page.keyboard.press(key);
    visited.push(await focusedLabel(page));
  }
  expect(visited).toEqual([
    'Step 1, Module: —',
    'Step 1, Event: None',
    'Step 1, Power: —',
    'Step 1, Clock speed: —',
    'Step 1, Cue',
    'Step 2, Cue',
    'Step 2, Clock speed: —',
  ]);

  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: '60x' }).press('Enter');
  await page.locator('[aria-label="Clock speed: 60x"]:focus').waitFor();
  await stepCell(page, 1, 'Time offset').press('Enter');
  expect(await focusedLabel(page)).toBe('Step 2, Time offset');
});

test('a long grid draws only the rows near the view, and Enter still reaches each one', async () => {
  const page = await openInEditor(scenarioWithSteps(50));
  await stepCell(page, 1, 'Cue').tap();
  await stepRow(page, 50).waitFor({ state: 'detached' });
  for (let row = 1; row < 50; row++) await page.keyboard.press('Enter');
  expect(await focusedLabel(page)).toBe('Step 50, Cue');
  await stepRow(page, 1).waitFor({ state: 'detached' });

  await centre(page.getByText('Step 25', { exact: true }));
  await untilInView(stepCell(page, 21, 'Cue'));
  await untilInView(stepCell(page, 29, 'Cue'));
});

test('a draft survives a reload, with what was half typed, until it is discarded', async () => {
  const page = await newScenarioWithSteps(['1:']);
  await field(page, 'Length (min)').fill('7,,5');
  // The app's own timer for the write was set first, so it fires before this one.
  await pass(page, 2000);
  await page.reload();

  await openEditor(page, 'New scenario');
  expect(await field(page, 'Name').inputValue()).toBe('Air drill');
  expect(await field(page, 'Length (min)').inputValue()).toBe('7,,5');
  expect(await stepCell(page, 1, 'Time offset').inputValue()).toBe('1:');

  await tap(page, 'back-to-pump');
  await tapLabel(page, 'Keep editing');
  await tap(page, 'back-to-pump');
  await tapLabel(page, 'Discard');
  await openEditor(page, 'New scenario');
  expect(await field(page, 'Name').inputValue()).toBe('');
});

test.each([
  ['heparin-nomogram', 'landscape', 'en-US'],
  ['septic-shock', 'portrait', 'es-ES'],
  ['antibiotic-piggyback', 'smallPhone', 'es-ES'],
])('all of %s is accessible and takes 200%% text, at %s in %s', async (id, size, locale) => {
  const page = await openInEditor(ownCopyOf(id), { size, locale });
  const closed = page.getByTestId('scenario-editor').locator('[aria-expanded=false]');
  for (const part of await closed.elementHandles()) await part.tap();
  expect(await axeViolations(page)).toEqual([]);
  expect(await cutOffTexts(page)).toEqual([]);
  await doubleText(page);
  expect(await cutOffTexts(page)).toEqual([]);
});
