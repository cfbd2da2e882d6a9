import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { loadDeferredScreens } from '@/screens/root/deferred';
import { RuntimeProvider } from '@/services/runtime/RuntimeProvider';

import { liveBedside } from './liveBedside';

/** The app's own routes on stand-ins, at the locked pump. It gives the bedside that drives them. */
export async function renderApp({ records = {}, ...standIns } = {}) {
  // renderRouter leaves fake timers on, and launching waits for a real one.
  jest.useRealTimers();
  const bedside = await liveBedside(standIns);
  const { runtime } = bedside;
  await runtime.settings.save({ disclaimerAccepted: true });
  await runtime.storage.commit(records);
  await loadDeferredScreens();
  renderRouter('./app', {
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  await screen.findByTestId('training-label');
  return bedside;
}

/** Presses an element or a test id, and lets the reads and writes that follow finish. */
export async function press(target) {
  const element = typeof target === 'string' ? screen.getByTestId(target) : target;
  await act(async () => void fireEvent.press(element));
}

export const pressButton = (name) => press(screen.getByRole('button', { name }));

export const advance = (bedside, realMs) => act(async () => bedside.device.clock.advance(realMs));

/** Holds the "Training only" label for 2 s. */
export async function openPanel(bedside) {
  fireEvent(screen.getByTestId('training-label'), 'pressIn');
  await advance(bedside, 2000);
}
