import { appUrl, openPump } from './support/app';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { longPress, tap, tapLabel } from './support/touch';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function tapPin(page, pin) {
  for (const digit of pin) await tapLabel(page.getByRole('dialog'), digit);
}

async function expectLockedPump(page) {
  await page.getByTestId('training-label').waitFor();
  await page.waitForURL(await appUrl());
  expect(await page.getByTestId('instructor-panel').count()).toBe(0);
  expect(await page.getByTestId('back-to-pump').count()).toBe(0);
}

async function openSettings() {
  const page = await openPump();
  await openPanel(page);
  await tap(page, 'open-settings');
  await heading(page, 'Settings').waitFor();
  return page;
}

test('Back returns to the open panel, and "Back to pump" locks', async () => {
  const page = await openSettings();
  await tapLabel(page, 'Back');
  await tap(page, 'open-library', 'back-to-pump');
  await expectLockedPump(page);
});

test("the browser's history, a reload and a link all end at the locked pump", async () => {
  const page = await openSettings();
  await page.goBack();
  await tap(page, 'instructor-close');
  await page.goForward();
  await expectLockedPump(page);

  await openPanel(page);
  await tap(page, 'open-settings');
  await heading(page, 'Settings').waitFor();
  await page.reload();
  await expectLockedPump(page);

  await page.goto(new URL('library', await appUrl()).href);
  await expectLockedPump(page);
});

test('a PIN survives a reload, and so does the wait after five wrong ones', async () => {
  const page = await openSettings();
  await tapLabel(page, 'Set PIN');
  await tapPin(page, '13571357');
  await page.getByText('A PIN is set', { exact: true }).waitFor();

  await page.reload();
  await longPress(page, 'training-label');
  await page.getByTestId('pin-prompt').waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await page.keyboard.type('1357');
  await tap(page, 'instructor-close');

  await longPress(page, 'training-label');
  await tapPin(page, '0000'.repeat(5));
  await page.getByText('Too many wrong PINs.').waitFor();
  // The wait is 30 s, which a busy machine could use up on the reload.
  await page.clock.setFixedTime(Date.now());
  await page.reload();
  await longPress(page, 'training-label');
  await page.getByText('Too many wrong PINs.').waitFor();
  expect(await page.getByTestId('instructor-panel').count()).toBe(0);
});
