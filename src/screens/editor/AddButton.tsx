import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { scenarioFaultMessages } from '@/services/i18n/messages/scenarioFaults';
import { MAX_LIST_LENGTH } from '@/services/scenario/scenarioShape';

interface AddButtonProps {
  label: string;
  onPress: () => void;
  /** How many the list holds already. */
  count?: number;
  limit?: number;
}

/** Adds to a list, or says why a full one takes no more. */
export function AddButton(props: AddButtonProps): ReactElement {
  const { label, onPress, count = 0, limit = MAX_LIST_LENGTH } = props;
  const t = useTranslator(scenarioFaultMessages);
  const isFull = count >= limit;
  return (
    <Row style={styles.row}>
      <Button icon={Plus} label={label} disabled={isFull} onPress={onPress} />
      {isFull && (
        <Text variant="caption" tone="quiet">
          {t('tooMany', { limit })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
});
