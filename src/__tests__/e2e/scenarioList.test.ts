import { openPump } from './support/app';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { tap, tapLabel } from './support/touch';

test('a duplicate outlives a restart, runs in one tap, and can be deleted', async () => {
  const page = await openPump();
  await openPanel(page);
  await tap(page, 'open-scenarios');
  await tapLabel(page, 'Duplicate: Air in line');
  await page.waitForURL(/editor/);
  await page.reload();

  await openPanel(page);
  await tap(page, 'open-scenarios');
  await page.getByTestId('run-scenario-15').waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await tap(page, 'run-scenario-15');
  await page.getByTestId('module-A-rate').waitFor();
  expect(await page.getByTestId('module-A-rate').innerText()).toContain('100');
  expect(await page.getByTestId('instructor-panel').count()).toBe(0);

  expect(await (await openPanel(page)).innerText()).toContain('Air in line (copy)');
  await tap(page, 'open-scenarios');
  await tapLabel(page, 'Delete: Air in line (copy)');
  await tapLabel(page, 'Delete');
  await page.getByText('No saved scenarios — create one.').waitFor();
});

test('on a phone a script takes the place of the list, until Back', async () => {
  const page = await openPump({ size: 'smallPhone' });
  await openPanel(page);
  await tap(page, 'open-scenarios');
  await tapLabel(page, /^Occlusion during a pressor/);
  await page.getByText('Downstream occlusion on A (Kink)').waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await doubleText(page);
  expect(await cutOffTexts(page)).toEqual([]);

  await tapLabel(page, 'Back');
  await page.getByTestId('run-scenario-2').waitFor();
});
