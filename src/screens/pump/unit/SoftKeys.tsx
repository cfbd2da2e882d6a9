import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useTranslator } from '@/services/i18n/hooks';
import { pumpKeyMessages } from '@/services/i18n/messages/pumpKeys';
import type { SoftKey } from '@/services/pump/commands';
import { offeredFix, pageKeys } from '@/services/pump/softKeys';
import { usePump } from '@/services/runtime/hooks';

import { useLetterKeys } from '../display/useDrugList';
import { useCommands } from '../useCommands';
import { useLayout } from '../useLayout';
import { SoftKeyBar, type SoftKeyAction } from './SoftKeyBar';

export const SoftKeys = memo(function SoftKeys(): ReactElement {
  const t = useTranslator(pumpKeyMessages);
  const { press } = useCommands();
  const keys = usePump(useShallow(pageKeys));
  const fix = usePump((pump) => offeredFix(pump)?.key);
  const { columns } = useLayout().softKeys;
  const letterKeys = useLetterKeys(columns - keys.length - (fix ? 1 : 0));

  const actionOf = (key: SoftKey): SoftKeyAction => ({
    id: key,
    label: t(`soft.${key}`),
    lit: key === fix || key === 'confirm',
    onPress: () => press({ type: 'softKey', key }),
  });

  return (
    <SoftKeyBar keys={[...keys.map(actionOf), ...letterKeys]} fix={fix ? actionOf(fix) : null} />
  );
});
