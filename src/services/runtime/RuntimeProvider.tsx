import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocaleProvider } from '@/services/i18n/LocaleProvider';

import { RuntimeContext } from './hooks';
import type { Runtime } from './runtime';

interface Props {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: Props): ReactElement {
  const language = useStore(runtime.settings.store, (settings) => settings.language);
  return (
    <RuntimeContext value={runtime}>
      <LocaleProvider language={language} decimalMark={runtime.services.locale.decimalMark}>
        {children}
      </LocaleProvider>
    </RuntimeContext>
  );
}
