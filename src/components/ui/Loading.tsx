import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';

import { colors, space } from '../theme';

export function Loading(): ReactElement {
  const t = useTranslator(commonMessages);
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.brand}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xl },
});
