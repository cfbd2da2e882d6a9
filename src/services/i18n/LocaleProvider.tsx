import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { DEFAULT_LOCALE, type Locale } from './locale';

export const LocaleContext = createContext<Locale>(DEFAULT_LOCALE);

export function LocaleProvider({
  language,
  decimalMark,
  children,
}: Locale & { children: ReactNode }): ReactElement {
  const locale = useMemo(() => ({ language, decimalMark }), [language, decimalMark]);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
