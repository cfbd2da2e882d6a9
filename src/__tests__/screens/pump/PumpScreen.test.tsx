import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { libraryDrug } from '../../support/bedside';
import { pressButton, tap } from '../../support/controls';
import { advance, renderApp } from '../../support/renderApp';

const norepinephrine = { drug: libraryDrug('ICU:norepinephrine-4mg'), weightKg: 80, dose: 0.1 };

async function pressKeys(...keys) {
  for (const key of keys) await tap(`key-${key}`);
}

/** The test ids of the views and texts that `change` renders again. */
async function renderedBy(change) {
  const marked = () => screen.getAllByTestId(/./);
  const before = new Set(marked().map((element) => element.props));
  await change();
  return marked().flatMap(({ props }) => (before.has(props) ? [] : props.testID));
}

/** A touch as React Native bubbles it, from a view up through all that hold it. */
function touch(testId, handler, touches, changedTouches = touches) {
  act(() => {
    for (let view = screen.getByTestId(testId); view; view = view.parent) {
      if (typeof view.type === 'string')
        view.props[handler]?.({ nativeEvent: { touches, changedTouches } });
    }
  });
}

test('a learner loads a set, programs norepinephrine and sees it go in', async () => {
  const bedside = await renderApp();
  await tap('module-A-door');
  await tap('module-A-door');
  await pressButton('Norepinephrine 4 mg/250 mL');
  await pressKeys(8, 0, 'enter', 'point', 1, 'enter', 2, 5, 0, 'enter', 'enter', 'start');
  await advance(bedside, 60_000);
  expect(screen.getByTestId('module-A-rate')).toHaveTextContent('30');
  expect(screen.getByTestId('module-A-volume')).toHaveTextContent('0.5');
});

test('a touch, VoiceOver, TalkBack and a keyboard each type one digit', async () => {
  const bedside = await renderApp();
  await act(async () => bedside.load('A').choose(null));
  const finger = { identifier: 0, pageX: 0, pageY: 0 };
  touch('key-1', 'onTouchStart', [finger]);
  touch('key-1', 'onTouchEnd', [], [finger]);
  fireEvent(screen.getByTestId('key-2'), 'accessibilityTap');
  fireEvent(screen.getByTestId('key-3'), 'click');
  await act(async () => bedside.device.hardwareKeys.press('4'));
  expect(screen.getByTestId('draft-rate')).toHaveTextContent('1234');
});

test('a tick and a digit render only the figures that they change', async () => {
  const bedside = await renderApp();
  await act(async () => bedside.program(norepinephrine).speed(60).select('A').type('0.'));
  expect(await renderedBy(() => advance(bedside, 1000))).toEqual(['module-A-volume', 'draft-vtbi']);
  expect(await renderedBy(() => tap('key-2'))).toEqual(['draft-dose', 'draft-rate']);
});

test('a screen reader is told of an alarm, also behind a more urgent one', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const bedside = await renderApp();
  await act(async () => bedside.inject('A', 'air'));
  await act(async () => bedside.inject(null, 'lowBattery'));
  expect(announce.mock.calls.map(([words]) => words).slice(-3)).toEqual([
    'High priority. Channel A. Air in line',
    'Press Prime/clear air for channel A',
    'Medium priority. Low battery',
  ]);
});

test("an order's hidden figures stay off the card", async () => {
  const bedside = await renderApp();
  const prescription = {
    kind: 'continuous',
    drugName: { en: 'Heparin', es: '' },
    slots: ['A'],
    segment: 'primary',
    dose: 15,
    unit: 'units/kg/h',
  };
  const order = {
    id: 'aptt',
    prescription,
    figuresHidden: true,
    text: { en: 'Follow the nomogram', es: '' },
  };
  await act(async () => bedside.send({ type: 'giveOrder', order }));
  await pressButton('Orders 1 new');
  expect(screen.getByText('Follow the nomogram')).toBeOnTheScreen();
  expect(screen.queryByText(/units/)).toBeNull();
});

test('another care area brings its own drugs', async () => {
  const bedside = await renderApp();
  await pressButton('Care area');
  await pressButton('Neonatal');
  await act(async () => bedside.load('A'));
  expect(await screen.findByRole('button', { name: /^DOPamine/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Norepinephrine/)).toBeNull();
});
