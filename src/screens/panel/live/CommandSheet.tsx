import { useState, type ReactElement, type ReactNode } from 'react';

import { FormSheet } from '@/components/overlay/FormSheet';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import type { InstructorCommand } from '@/services/pump/commands';

import { useCommand } from '../useCommand';

interface CommandSheetProps {
  title: string;
  submitLabel: string;
  /** Shown once the command is carried out. */
  confirmation: string;
  /** Null while the form has a fault. */
  command: InstructorCommand | null;
  /** Then a stray tap outside the sheet asks before it closes. */
  isChanged: boolean;
  onClose: () => void;
  /** The fields, which show their faults only after a first try. */
  children: (wasTried: boolean) => ReactNode;
}

/** A small form that ends in one command. */
export function CommandSheet({
  title,
  submitLabel,
  confirmation,
  command,
  isChanged,
  onClose,
  children,
}: CommandSheetProps): ReactElement {
  const t = useTranslator(commonMessages);
  const send = useCommand();
  const [wasTried, setWasTried] = useState(false);
  const submit = (): void => {
    if (!command) return setWasTried(true);
    onClose();
    send(command, confirmation);
  };

  return (
    <FormSheet
      title={title}
      maxWidth={560}
      isChanged={isChanged}
      onClose={onClose}
      actions={[
        { label: t('cancel'), onPress: onClose },
        { label: submitLabel, variant: 'primary', onPress: submit },
      ]}
    >
      {children(wasTried)}
    </FormSheet>
  );
}
