import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { showNotice } from '@/components/overlay/notices';
import { colors } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { settingsMessages } from '@/services/i18n/messages/settings';
import { useSettings } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';

import { NewPinSheet } from './NewPinSheet';

export function PinSection(): ReactElement {
  const t = useTranslator(settingsMessages);
  const common = useTranslator(commonMessages);
  const confirm = useConfirm();
  const setPin = useLock((lock) => lock.setPin);
  const hasPin = useSettings(({ pinHash }) => pinHash !== null);
  const [choosing, setChoosing] = useState(false);
  const StateIcon = hasPin ? Lock : LockOpen;
  const chooseLabel = t(hasPin ? 'changePin' : 'setPin');

  const remove = async (): Promise<void> => {
    const question = {
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    if (await setPin(null)) showNotice(t('pinRemoved'), { tone: 'success' });
    else showNotice(common('saveFailed'), { tone: 'danger' });
  };

  return (
    <Section title={t('pin')} description={t('pinHelp')}>
      <Card>
        <Row>
          <Row style={styles.state}>
            <StateIcon size={22} color={colors.brand} />
            <Text variant="strong">{t(hasPin ? 'pinOn' : 'pinOff')}</Text>
          </Row>
          <Row style={styles.actions}>
            <Button label={chooseLabel} onPress={() => setChoosing(true)} />
            {hasPin && <Button variant="quietDanger" label={t('removePin')} onPress={remove} />}
          </Row>
        </Row>
      </Card>
      {choosing && <NewPinSheet title={chooseLabel} onClose={() => setChoosing(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  actions: { flexShrink: 1 },
});
