import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { panelMessages } from '@/services/i18n/messages/panel';
import { MAX_TEXT_LENGTH } from '@/services/pump/orderSchema';

import { useCommand } from '../useCommand';

export function MarkMoment(): ReactElement {
  const t = useTranslator(panelMessages);
  const send = useCommand();
  const [note, setNote] = useState('');
  const mark = (): void => {
    send({ type: 'mark', note: note.trim() }, t('marked'));
    setNote('');
  };

  return (
    <Row>
      <TextField
        variant="inline"
        label={t('note')}
        placeholder={t('note')}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="done"
        value={note}
        onChange={setNote}
        onSubmitEditing={mark}
        style={styles.note}
      />
      <Button label={t('mark')} onPress={mark} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 9, flexBasis: 130 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
