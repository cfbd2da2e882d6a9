import { useEffect } from 'react';

import { useRuntime, useSettings } from '@/services/runtime/hooks';
import type { Command } from '@/services/session/session';

const COMMAND_OF_KEY: Record<string, Command> = {
  PageDown: { type: 'nextStep' },
  PageUp: { type: 'previousStep' },
};

/** Lets a presentation clicker drive the runner. Nothing shows, not even a refusal. */
export function useClicker(isPumpShown: boolean): void {
  const { session, services } = useRuntime();
  const isEnabled = useSettings((settings) => settings.clickerEnabled);

  useEffect(() => {
    if (!isEnabled || !isPumpShown) return;
    return services.hardwareKeys.subscribe((key) => {
      const command = COMMAND_OF_KEY[key];
      if (!command || session.store.getState().practiceEvents) return false;
      session.dispatch(command);
      return true;
    });
  }, [isEnabled, isPumpShown, services, session]);
}
