import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { colors, TOUCH_TARGET, typography } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { accessMessages } from '@/services/i18n/messages/access';
import { commonMessages } from '@/services/i18n/messages/common';
import { useLock } from '@/services/runtime/useLock';

import { useHold } from './useHold';

/** In a browser: no wait before the press counts, and no context menu to end it half way. */
const UNBROKEN_PRESS = { delayPressIn: 0, onLongPress: (): void => undefined };

/** The "Training only" label, which opens the Instructor Panel when it is held. */
export function TrainingLabel({ compact = false }: { compact?: boolean }): ReactElement {
  const t = useTranslator(accessMessages);
  const inFull = useTranslator(commonMessages)('trainingOnly');
  const request = useLock((lock) => lock.request);
  const hold = useHold();

  return (
    <Pressable
      role="button"
      aria-label={inFull}
      accessibilityActions={[{ name: 'longpress', label: t('instructorPanel') }]}
      onAccessibilityAction={() => void request()}
      onPressIn={hold.begin}
      onPressOut={hold.end}
      {...UNBROKEN_PRESS}
      testID="training-label"
      style={styles.label}
    >
      <Text selectable={false} maxFontSizeMultiplier={1.2} style={styles.text}>
        {compact ? t('trainingOnly') : inFull}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    cursor: 'auto',
  },
  text: {
    ...typography.small,
    color: colors.quietInk,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
});
