import type { ReactElement } from 'react';

import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';

import { Text } from '../ui/Text';
import { Dialog } from './Dialog';
import { DialogBody } from './DialogBody';

export interface Question {
  title: string;
  message?: string;
  /** The verb, such as Delete. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onAnswer,
}: Question & { onAnswer: (confirmed: boolean) => void }): ReactElement {
  const t = useTranslator(commonMessages);
  const cancel = (): void => onAnswer(false);
  return (
    <Dialog title={title} onClose={cancel} maxWidth={440}>
      <DialogBody
        actions={[
          { label: cancelLabel ?? t('cancel'), onPress: cancel },
          {
            label: confirmLabel,
            variant: destructive ? 'danger' : 'primary',
            onPress: () => onAnswer(true),
          },
        ]}
      >
        {message ? <Text tone="quiet">{message}</Text> : null}
      </DialogBody>
    </Dialog>
  );
}
