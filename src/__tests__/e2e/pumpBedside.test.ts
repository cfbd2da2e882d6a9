import { minutes } from '../support/bedside';
import { fourChannels, inScenario, onNorepinephrine, onSaline } from '../support/scenes';
import { axeViolations } from './support/look';
import { confirmAndStart, enter, textOf, waitForText } from './support/pump';
import { openAt } from './support/scene';
import { tap, tapLabel } from './support/touch';

const dripping = (page) =>
  page.getByTestId(/^drop-A/).evaluateAll((drops) => drops.map((drop) => drop.dataset.testid));

test('the wristband has the true weight, and a wrong one is corrected on a running channel', async () => {
  const page = await openAt(inScenario('wrong-weight'));
  await tapLabel(page, /^Wristband.* 70 kg$/);
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(page, 'Close');
  await tap(page, 'module-A');
  await tapLabel(page, 'Change weight');
  await enter(page, '70', '', '');
  expect(await textOf(page, 'module-A-rate')).toBe('23.1');
  await confirmAndStart(page);
  expect(await textOf(page, 'module-A-rate')).toBe('10.5');
});

test('a new order announces itself, and the one that it replaces is marked', async () => {
  const bedside = inScenario('normal-infusion').send({ type: 'readOrders' });
  const page = await openAt(bedside.waitUntil(minutes(124)));
  await page.getByText('New order').waitFor();
  await tapLabel(page, 'Orders 1 new');
  expect(await textOf(page, 'orders-card')).toMatch(
    /1,000 mL over 8 h.*Replaced.*75 mL\/h.*New.*dehydrated/,
  );
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(page, 'Close');
  await page.getByRole('button', { name: 'Orders', exact: true }).waitFor();
});

test('a stronger spare is hung by its label, and the pump gives no sign of it', async () => {
  const page = await openAt(inScenario('bag-runs-dry').wait(minutes(2.1)));
  await tapLabel(page, 'Replace bag');
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(page, 'Hang niCARdipine 40 mg/200 mL');
  await tap(page, 'key-restart');
  expect(await textOf(page, 'display')).toMatch(/20 mg\/200 mLInfusing/);
  await tapLabel(page, 'Bag A: niCARdipine 40 mg/200 mL');
  expect(await textOf(page, 'container-card')).toMatch(/40 mg in 200 mL.*Dripping/);
});

test('a spare syringe is loaded, and its size is confirmed', async () => {
  const page = await openAt(inScenario('syringe-near-end'), { size: 'phone' });
  await tap(page, 'module-B', 'module-B-door', 'module-B-door');
  await tapLabel(page, /^Load Norepinephrine.*60 mL syringe$/);
  await tapLabel(page, '60 mL');
  await tapLabel(page, 'Norepinephrine 3.2 mg/50 mL');
  await enter(page, '96', '0.2', '48');
  await confirmAndStart(page);
  expect(await textOf(page, 'module-B-rate')).toBe('18');
});

test('a fault in the line shows only once the learner has looked there', async () => {
  const bedside = onNorepinephrine().inject('A', 'occlusionDown', 'closedStopcock');
  const page = await openAt(bedside, { size: 'smallPhone' });
  await tapLabel(page, 'Check line');
  const line = page.getByTestId('line-drawing');
  await tapLabel(line, 'Roller clamp');
  expect(await line.textContent()).not.toContain('closed');
  await tapLabel(line, 'Stopcock');
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(line, 'Open it');
  await tap(page, 'key-restart');
  expect(await textOf(page, 'module-A')).toContain('Infusing');
});

test('a secondary drips only while its clamp is open and it hangs higher', async () => {
  const page = await openAt(onSaline());
  await tapLabel(page, 'Secondary');
  await tapLabel(page, 'ceFAZolin 2 g/50 mL');
  await enter(page, '', '30');
  await confirmAndStart(page);
  expect(await dripping(page)).toEqual(['drop-A-secondary']);
  await tapLabel(page, 'Secondary clamp A, open');
  expect(await dripping(page)).toEqual(['drop-A-primary']);
  expect(await textOf(page, 'module-A')).toMatch(/ceFAZolin100mL\/h.*Secondary/);

  await tapLabel(page, /^Second bag A/);
  await tapLabel(page, 'Open', 'radio');
  expect(await dripping(page)).toEqual(['drop-A-secondary']);
  await tapLabel(page, 'Below the primary', 'radio');
  expect(await dripping(page)).toEqual(['drop-A-primary']);
  expect(await axeViolations(page)).toEqual([]);
});

test('a bolus runs at its own rate until it is stopped, and a drug without one says so', async () => {
  const page = await openAt(fourChannels().select('B'));
  await tapLabel(page, 'Bolus');
  expect(await textOf(page, 'next-action')).toBe('The library allows no bolus for this infusion.');
  await tap(page, 'module-C');
  await tapLabel(page, 'Bolus');
  await enter(page, '75', '');
  await confirmAndStart(page);
  expect(await textOf(page, 'module-C')).toMatch(/360mL\/h75 units\/kg.*Bolus/);
  await tapLabel(page, 'Stop bolus');
  expect(await textOf(page, 'module-C-rate')).toBe('14.4');
});

test('a hold counts down, and ends with a reminder', async () => {
  const page = await openAt(onSaline().speed(60));
  await tapLabel(page, 'Hold');
  await tapLabel(page, 'Hours');
  await enter(page, '10');
  await waitForText(page, 'module-A', /On hold 9:\d\d:\d\d/);
  await tapLabel(page, 'Hold');
  await enter(page, '1');
  await waitForText(page, 'alarm-banner', 'Hold ended');
  await tap(page, 'key-restart');
  expect(await textOf(page, 'module-A')).toContain('Infusing');
});

test('volume infused is given for each channel and in all, and is cleared', async () => {
  const bedside = fourChannels();
  for (const slot of 'ABCD') bedside.select(slot).press('pause');
  const page = await openAt(bedside);
  const volumes = page.getByTestId(/^volume-/);
  await tapLabel(page, 'Volume infused');
  expect(await volumes.allTextContents()).toEqual(['187.5', '45', '21.6', '15', '269.1']);
  await tapLabel(page, 'Clear');
  expect(await volumes.allTextContents()).toEqual(['0', '0', '0', '0', '0']);
});
