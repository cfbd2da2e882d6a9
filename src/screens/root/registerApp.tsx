import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import type { Services } from '@/services/ports';
import { ServicesContext } from '@/services/runtime/servicesContext';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

/** Starts the app on the services that an entry file has built. */
export function registerApp(services: Services, routes: Routes): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
