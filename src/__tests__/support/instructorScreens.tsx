import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { loadDeferredScreens } from '@/screens/root/deferred';
import { RuntimeProvider } from '@/services/runtime/RuntimeProvider';

/** The whole app, past the disclaimer and locked. `overrides` adds or replaces routes. */
export async function renderRoutes({ runtime }, initialUrl = '/', overrides = {}) {
  await runtime.settings.save({ disclaimerAccepted: true });
  await loadDeferredScreens();
  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  renderRouter({ appDir: './app', overrides }, { initialUrl, wrapper });
  await act(async () => undefined);
}

/** As when the instructor follows a link in the panel. */
export async function openInstructorScreen(app, path, overrides = {}) {
  await renderRoutes(app, '/', overrides);
  await act(async () => app.runtime.lock.setState({ phase: 'unlocked' }));
  await act(async () => router.push(path));
  return app;
}

/** The last match is pressed, which is a dialog's where the screen behind has the same word. */
export async function press(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pressDigits(digits) {
  for (const digit of digits) await press(digit);
}
