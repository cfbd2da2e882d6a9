import { useEffect, useState, type ReactElement } from 'react';

import { Dialog } from '@/components/overlay/Dialog';
import { DialogBody } from '@/components/overlay/DialogBody';
import type { ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCommands } from '@/screens/pump/useCommands';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import { setWorkMessages } from '@/services/i18n/messages/setWork';
import { hasNextOrder, type PracticeSheet } from '@/services/runtime/practice/deskState';
import { useDeskState, usePracticeDesk } from '@/services/runtime/practice/usePractice';

import { FeedbackView } from './FeedbackView';
import { OrderInFull } from './OrderInFull';
import { SetResult } from './SetResult';

export function PracticeSheets(): ReactElement | null {
  const sheet = useDeskState((state) => state.sheet);
  return sheet && <OpenSheet sheet={sheet} />;
}

/** One dialog serves them all, since iOS cannot present a modal while another is going. */
function OpenSheet({ sheet }: { sheet: PracticeSheet }): ReactElement {
  const t = useTranslator(practiceMessages);
  const feedbackText = useTranslator(practiceFeedbackMessages);
  const setText = useTranslator(setWorkMessages);
  const common = useTranslator(commonMessages);
  const desk = usePracticeDesk();
  const goesOn = useDeskState(hasNextOrder);
  const [name, setName] = useState('');
  // Opening a clamp from a bag's own sheet can be what finishes the order.
  const { read } = useCommands();
  useEffect(() => read(null), [read]);
  const frame = {
    onClose: () => desk.show(null),
    maxWidth: 600,
    testID: `practice-${sheet.kind}-sheet`,
  };

  if (sheet.kind === 'order') {
    return (
      <Dialog {...frame} title={t('order')}>
        <OrderInFull brief={sheet.brief} />
      </Dialog>
    );
  }
  if (sheet.kind === 'question') {
    const actions: ButtonProps[] = [
      { label: common('cancel'), onPress: frame.onClose },
      { label: setText('answerQuestion'), onPress: desk.question, variant: 'primary' },
    ];
    return (
      <Dialog {...frame} title={setText('answerQuestion')}>
        <DialogBody actions={actions}>
          <Text>{t('questionFinal')}</Text>
        </DialogBody>
      </Dialog>
    );
  }
  if (sheet.kind === 'result') {
    return (
      <Dialog {...frame} title={setText('result')}>
        <SetResult set={sheet.set} name={name} onName={setName} />
      </Dialog>
    );
  }
  const { feedback, set } = sheet;
  const onward: ButtonProps = set
    ? { label: common('back'), onPress: () => desk.show({ kind: 'result', set }) }
    : { label: t(goesOn ? 'nextOrder' : 'skills'), onPress: desk.next };
  return (
    <Dialog {...frame} title={feedbackText(`verdict.${feedback.verdict}`)}>
      <DialogBody readOnly actions={[{ ...onward, variant: 'primary' }]}>
        <FeedbackView feedback={feedback} />
      </DialogBody>
    </Dialog>
  );
}
