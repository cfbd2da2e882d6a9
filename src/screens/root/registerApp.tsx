import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import type { Services } from '@/services/ports';
import { createRuntime } from '@/services/runtime/runtime';
import { RuntimeProvider } from '@/services/runtime/RuntimeProvider';

import { declareBrowserFonts } from './appFonts';
import { loadDeferredScreens } from './deferred';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

/** Starts the app on the services that an entry file has built. */
export function registerApp(services: Services, routes: Routes): void {
  declareBrowserFonts();
  const runtime = createRuntime(
    services,
    async () => (await loadDeferredScreens()).checkpointSchema,
  );
  const KeyCapture = services.hardwareKeys.Capture;
  function App(): ReactElement {
    return (
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={routes} />
        {KeyCapture && <KeyCapture />}
      </RuntimeProvider>
    );
  }
  registerRootComponent(App);
}
