import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { PracticeSoftKeys } from '@/screens/practice/lateParts';
import { usePracticeKey } from '@/screens/practice/usePracticeKey';
import { useTranslator } from '@/services/i18n/hooks';
import { pumpKeyMessages } from '@/services/i18n/messages/pumpKeys';
import type { SoftKey } from '@/services/pump/commands';
import { offeredFix, pageKeys } from '@/services/pump/softKeys';
import { usePracticeView, usePump } from '@/services/runtime/hooks';
import { ownsDisplay } from '@/services/runtime/practiceView';

import { useLetterKeys } from '../display/useDrugList';
import { useCommands } from '../useCommands';
import { useLayout } from '../useLayout';
import { SoftKeyBar, type SoftKeyAction } from './SoftKeyBar';

/** No practice order calls for these, and on a phone they would push those that it does behind More. */
const NOT_IN_PRACTICE: SoftKey[] = ['careArea', 'volumeInfused', 'hold'];

export const SoftKeys = memo(function SoftKeys(): ReactElement {
  return usePracticeView(ownsDisplay) ? <PracticeSoftKeys /> : <PumpSoftKeys />;
});

function PumpSoftKeys(): ReactElement {
  const t = useTranslator(pumpKeyMessages);
  const { press } = useCommands();
  const { softKeys, order } = useLayout();
  const keys = usePump(useShallow(pageKeys)).filter(
    (key) => !order || !NOT_IN_PRACTICE.includes(key),
  );
  const fix = usePump((pump) => offeredFix(pump)?.key);
  const offered = usePracticeKey();
  const wouldHideConfirm =
    keys.includes('confirm') && keys.length >= softKeys.columns * softKeys.rows;
  const practiceKey = wouldHideConfirm ? null : offered;
  const letterKeys = useLetterKeys(softKeys.columns - keys.length - (fix || practiceKey ? 1 : 0));

  const actionOf = (key: SoftKey): SoftKeyAction => ({
    id: key,
    label: t(`soft.${key}`),
    lit: key === fix || key === 'confirm',
    onPress: () => press({ type: 'softKey', key }),
  });

  return (
    <SoftKeyBar
      keys={[...keys.map(actionOf), ...letterKeys]}
      fix={fix ? actionOf(fix) : practiceKey}
    />
  );
}
