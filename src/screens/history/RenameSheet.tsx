import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { historyMessages } from '@/services/i18n/messages/history';
import { MAX_LABEL_LENGTH, type Session } from '@/services/records/sessionSchema';
import { useHistory } from '@/services/runtime/useHistory';

export function RenameSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const t = useTranslator(historyMessages);
  const common = useTranslator(commonMessages);
  const history = useHistory();
  const [label, setLabel] = useState(session.label);
  const [hasFailed, setHasFailed] = useState(false);
  const isTooLong = label.trim().length > MAX_LABEL_LENGTH;

  const save = async (): Promise<void> => {
    if (isTooLong) return;
    const { saved } = await history.renameSession(session.id, label);
    if (saved) onClose();
    else setHasFailed(true);
  };

  return (
    <FormSheet
      title={t('renameTitle')}
      isChanged={label !== session.label}
      onClose={onClose}
      error={hasFailed ? common('saveFailed') : undefined}
      actions={[
        { label: common('cancel'), onPress: onClose },
        { label: common('save'), onPress: save, variant: 'primary' },
      ]}
    >
      <TextField
        label={t('label')}
        hint={t('labelHint')}
        error={isTooLong ? t('labelTooLong', { max: MAX_LABEL_LENGTH }) : undefined}
        value={label}
        onChange={setLabel}
        onSubmitEditing={save}
        autoFocus
        optional
      />
    </FormSheet>
  );
}
