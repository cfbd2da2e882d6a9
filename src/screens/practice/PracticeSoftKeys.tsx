import type { ReactElement } from 'react';

import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { SoftKeyBar, type SoftKeyAction } from '@/screens/pump/unit/SoftKeyBar';
import { useTranslator } from '@/services/i18n/hooks';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { usePracticeView, useServices } from '@/services/runtime/hooks';
import { hasNextOrder } from '@/services/runtime/practice/deskState';
import { useDeskState, usePracticeDesk } from '@/services/runtime/practice/usePractice';

type KeyName = 'exit' | 'setWork' | 'reset' | 'skills' | 'seeResult' | 'nextOrder';

/** The soft keys under practice's own pages. */
export function PracticeSoftKeys(): ReactElement {
  const t = useTranslator(practiceMessages);
  const confirm = useConfirm();
  const { audio, haptics } = useServices();
  const desk = usePracticeDesk();
  const page = usePracticeView((view) => view.page);
  const outcome = useDeskState((state) => state.outcome);
  const goesOn = useDeskState(hasNextOrder);

  const key = (id: KeyName, act: () => void): SoftKeyAction => ({
    id,
    label: t(id),
    lit: id === 'nextOrder',
    onPress() {
      audio.play('key');
      haptics.key();
      act();
    },
  });

  async function reset(): Promise<void> {
    const question = { title: t('resetQuestion'), message: t('resetWarning') };
    if (await confirm({ ...question, confirmLabel: t('reset'), destructive: true })) {
      desk.records.reset();
    }
  }

  const keys =
    page === 'skills'
      ? [key('exit', desk.close), key('setWork', desk.askForCode), key('reset', reset)]
      : [key('skills', desk.showSkills)];
  if (outcome) keys.push(key('seeResult', () => desk.show(outcome)));
  // Not at the end of the row, where a double tap would land on the next order's answer key.
  if (goesOn) keys.unshift(key('nextOrder', desk.next));
  return <SoftKeyBar keys={keys} fix={null} />;
}
