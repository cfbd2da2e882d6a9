import { createContext, useContext } from 'react';

import { pumpLayout, type PumpLayout } from './layout';

export const LayoutContext = createContext(pumpLayout({ width: 1180, height: 820 }));

export function useLayout(): PumpLayout {
  return useContext(LayoutContext);
}
