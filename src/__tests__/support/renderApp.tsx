import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { loadDeferredScreens, loadMotionLibraries } from '@/screens/root/deferred';
import { RuntimeProvider } from '@/services/runtime/RuntimeProvider';

import { liveBedside } from './liveBedside';

/** The whole app, past the disclaimer and locked. `overrides` adds or replaces routes. */
export async function renderRoutes({ runtime }, initialUrl = '/', overrides = {}) {
  await runtime.settings.save({ disclaimerAccepted: true });
  await Promise.all([loadDeferredScreens(), loadMotionLibraries()]);
  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  renderRouter({ appDir: './app', overrides }, { initialUrl, wrapper });
  await act(async () => undefined);
}

/** The locked pump on stand-ins. It gives the bedside that drives it. */
export async function renderApp({ records = {}, ...standIns } = {}) {
  // renderRouter leaves fake timers on, and launching waits for a real one.
  jest.useRealTimers();
  const bedside = await liveBedside(standIns);
  await bedside.runtime.storage.commit(records);
  await renderRoutes(bedside);
  await screen.findByTestId('training-label');
  return bedside;
}

export const advance = (bedside, realMs) => act(async () => bedside.device.clock.advance(realMs));

/** Holds the "Training only" label for 2 s. */
export async function openPanel(bedside) {
  fireEvent(screen.getByTestId('training-label'), 'pressIn');
  await advance(bedside, 2000);
}

/** As when the instructor follows a link in the panel. */
export async function openInstructorScreen(app, path, overrides = {}) {
  await renderRoutes(app, '/', overrides);
  await act(async () => app.runtime.lock.setState({ phase: 'unlocked' }));
  await act(async () => router.push(path));
  return app;
}
