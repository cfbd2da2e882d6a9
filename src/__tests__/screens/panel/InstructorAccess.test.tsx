import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { tap } from '../../support/controls';
import { builtInScenario } from '../../support/plays';
import { advance, openPanel, renderApp } from '../../support/renderApp';

const panel = () => screen.queryByTestId('instructor-panel');

function landFinger(count) {
  const nativeEvent = { touches: Array.from({ length: count }) };
  fireEvent(screen.getByTestId('display'), 'touchStartCapture', { nativeEvent });
}

test('three fingers open the panel after 2 s, and take back what they typed', async () => {
  const bedside = await renderApp();
  await act(async () => bedside.load('A').choose(null).type(12));
  landFinger(1);
  act(() => void bedside.type(4));
  landFinger(2);
  act(() => void bedside.type(5));
  landFinger(3);
  expect(bedside.display.entry).toBe('12');

  await advance(bedside, 1999);
  expect(panel()).toBeNull();
  await advance(bedside, 1);
  expect(panel()).toBeOnTheScreen();
  expect(screen.queryByTestId('key-start')).toBeNull();
});

test('a palm does not open the panel', async () => {
  const bedside = await renderApp();
  for (const count of [1, 2, 3, 4]) landFinger(count);
  await advance(bedside, 5000);
  expect(panel()).toBeNull();
});

test('a screen reader has the long press as an action, and closing locks', async () => {
  const bedside = await renderApp();
  const action = { nativeEvent: { actionName: 'longpress' } };
  fireEvent(screen.getByTestId('training-label'), 'accessibilityAction', action);
  await tap(await screen.findByTestId('instructor-close'));
  expect(bedside.runtime.lock.getState().phase).toBe('locked');
});

test('the system’s Back closes the panel', async () => {
  const bedside = await renderApp();
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openPanel(bedside);
  const [, onBack] = listening.mock.lastCall;
  act(() => void expect(onBack()).toBe(true));
  expect(panel()).toBeNull();
});

test('the clicker drives the runner from the pump, and leaves other screens their keys', async () => {
  const bedside = await renderApp({ records: { settings: { clickerEnabled: true } } });
  const pageDown = () => act(async () => bedside.device.hardwareKeys.press('PageDown'));
  await act(async () => bedside.runtime.session.runScenario(builtInScenario('air-in-line')));
  await pageDown();
  expect(bedside.channel('A').alarms).toEqual(['air']);

  await openPanel(bedside);
  await tap('open-log');
  await pageDown();
  expect(bedside.state.run.snapshots).toHaveLength(1);
});
