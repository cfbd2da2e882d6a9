import { act, fireEvent, screen } from '@testing-library/react-native';

import { batteryPct, powerSource } from '@/services/pump/power';

import { hours } from '../../support/bedside';
import { press, pressButton, tap } from '../../support/controls';
import { builtInScenario } from '../../support/plays';
import { advance, openPanel, renderApp } from '../../support/renderApp';

async function panelIn(scenarioId) {
  const bedside = await renderApp();
  await act(async () => bedside.runtime.session.runScenario(builtInScenario(scenarioId)));
  await openPanel(bedside);
  return bedside;
}

async function logged({ history, sessionId }, code) {
  const { items } = await history.allEvents({ sessionId });
  return items.map(({ detail }) => detail).filter((detail) => detail.code === code);
}

const typeLevel = (text) =>
  act(async () => fireEvent.changeText(screen.getByTestId('battery-level'), text));

test('the instructor sees what the learner cannot', async () => {
  const bedside = await panelIn('wrong-weight');
  expect(screen.getByText('DOBUTamine 5 mcg/kg/min')).toBeOnTheScreen();
  expect(screen.getByText('11 mcg/kg/min')).toBeOnTheScreen();
  expect(screen.getByText(/the pump has 154 kg; the patient weighs 70 kg/)).toBeOnTheScreen();
  expect(screen.getByText('Next step in 0:58')).toBeOnTheScreen();
  await advance(bedside, 1000);
  expect(screen.getByText('Next step in 0:57')).toBeOnTheScreen();
});

test('a half-typed battery level raises no alarm, and a wrong one changes nothing', async () => {
  const bedside = await panelIn('air-in-line');
  await tap('power-battery');
  for (const text of ['10', '1', '', '5', '50']) await typeLevel(text);
  expect(await logged(bedside, 'alarmRaised')).toEqual([]);

  for (const text of ['500', '-1', '7.5', 'low']) {
    await typeLevel(text);
    expect(screen.getByText('Type a whole number from 0 to 100')).toBeOnTheScreen();
  }
  expect(batteryPct(bedside.pump.power)).toBe(50);
});

test('a one-digit battery level applies after a pause, or as the panel closes', async () => {
  const bedside = await panelIn('air-in-line');
  await typeLevel('8');
  await advance(bedside, 2000);
  expect(batteryPct(bedside.pump.power)).toBe(8);
  await typeLevel('5');
  await tap('instructor-close');
  expect(batteryPct(bedside.pump.power)).toBe(5);
});

test('a dead outlet gives no power, however it is plugged in, until it is switched off', async () => {
  const bedside = await panelIn('air-in-line');
  const deadOutlet = () => screen.getByRole('checkbox', { name: 'Dead outlet' });
  await tap(deadOutlet());
  expect(deadOutlet()).toBeChecked();
  expect(screen.getByTestId('power-battery')).toBeChecked();

  act(() => void bedside.send({ type: 'toggleMains' }).send({ type: 'toggleMains' }));
  expect(bedside.pump.power.pluggedIn).toBe(true);
  expect(powerSource(bedside.pump.power)).toBe('battery');

  await tap(deadOutlet());
  expect(deadOutlet()).not.toBeChecked();
  expect(powerSource(bedside.pump.power)).toBe('mains');
});

test('the panel says that "Forgot PIN" cleared the PIN, until that is dismissed', async () => {
  const bedside = await renderApp();
  const banner = () => screen.queryByText(/^“Forgot PIN” cleared the PIN on .*2027/);
  await act(() => bedside.runtime.lock.getState().setPin('1234'));
  await openPanel(bedside);
  await press('Forgot PIN');
  await press('Start the hour');
  await tap(screen.getByLabelText('Close'));
  await advance(bedside, hours(1));
  expect(banner()).toBeNull();

  await openPanel(bedside);
  expect(banner()).toBeOnTheScreen();
  await tap('instructor-close');
  await openPanel(bedside);
  await pressButton('Dismiss');
  expect(banner()).toBeNull();
  await tap('instructor-close');
  await openPanel(bedside);
  expect(screen.getByTestId('instructor-panel')).toBeOnTheScreen();
  expect(banner()).toBeNull();
});

test('a fault in the line alarms at once, or stays silent if asked', async () => {
  const bedside = await panelIn('battery-failure');
  await tap('fault-A');
  await pressButton('Closed stopcock');
  expect(bedside.channel('A').alarms).toEqual(['occlusionDown']);
  expect(screen.getByText('Blocked: Stopcock')).toBeOnTheScreen();

  await tap('fault-B');
  await tap(screen.getByRole('switch', { name: /Silent at first/ }));
  await pressButton('Shut roller clamp');
  expect(bedside.channel('B').alarms).toEqual([]);
  expect(bedside.pump.modules.B.line.clampOpen).toBe(false);
});

test('a cue needs words, is not lost to a stray tap, and reaches the bedside', async () => {
  const bedside = await panelIn('air-in-line');
  await pressButton('Cue to learner');
  await pressButton('Show cue');
  expect(bedside.pump.bedside.cues).toEqual([]);

  fireEvent.changeText(screen.getByLabelText(/What the learner reads/), ' MAP 55 ');
  await tap(screen.getByLabelText('Close'));
  await pressButton('Keep editing');
  await pressButton('Show cue');
  expect(bedside.pump.bedside.cues).toEqual([{ en: 'MAP 55', es: '' }]);
});

test('a tick outlasts Previous and closing the panel, and can be taken back', async () => {
  const bedside = await panelIn('air-in-line');
  const met = () => screen.getByLabelText('Met: Checks the wristband');
  await tap('scenario-next');
  await tap(met());
  await tap('scenario-previous');
  await tap('instructor-close');
  await openPanel(bedside);
  expect(met()).toBeChecked();

  await tap(met());
  expect((await logged(bedside, 'observed')).map((tick) => tick.met)).toEqual([true, null]);
});

test('a moment is marked with or without a note', async () => {
  const bedside = await panelIn('air-in-line');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Looked away');
  await pressButton('Mark this moment');
  await pressButton('Mark this moment');
  expect((await logged(bedside, 'marked')).map(({ note }) => note)).toEqual(['Looked away', '']);
});

test('the panel says when the log is not being saved', async () => {
  const bedside = await panelIn('air-in-line');
  bedside.repository.failWrites(Infinity);
  await tap('inject-A-air');
  await advance(bedside, 5000);
  expect(screen.getByText(/Storage is full or failing/)).toBeOnTheScreen();
});
