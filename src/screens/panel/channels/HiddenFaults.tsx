import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Badge } from '@/components/ui/Badge';
import { hiddenFaultsInWords } from '@/screens/scenarios/hiddenFaultWords';
import { useLocale } from '@/services/i18n/hooks';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

export function HiddenFaults({ slot }: { slot: Slot }): ReactElement[] {
  const locale = useLocale();
  const faults = usePump(useShallow((pump) => hiddenFaultsInWords(pump, slot, locale)));
  return faults.map((words) => <Badge key={words} tone="caution" label={words} />);
}
