import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { useLock } from '@/services/runtime/useLock';

import { showPump } from './showPump';

/** Takes the place of an instructor screen that threw. The pump runs on beneath it. */
export function ScreenError({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useTranslator(commonMessages);
  const lock = useLock((state) => state.lock);
  const backToPump = (): void => {
    lock();
    showPump();
  };

  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <View role="alert">
        <EmptyState
          icon={TriangleAlert}
          title={t('screenFailed')}
          message={t('screenFailedHelp')}
        />
      </View>
      <Row style={styles.actions}>
        <Button label={t('tryAgain')} onPress={retry} />
        <Button
          variant="primary"
          label={t('backToPump')}
          onPress={backToPump}
          testID="back-to-pump"
        />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  actions: { justifyContent: 'center' },
});
