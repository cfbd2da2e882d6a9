import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tones, type Tone } from '@/components/theme';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { importMessages } from '@/services/i18n/messages/import';

import type { Fate, OutcomeLines } from './outcomeLines';

const TONES: Record<Fate, Tone> = {
  added: 'success',
  changed: 'info',
  kept: 'caution',
  unchanged: 'neutral',
  skipped: 'caution',
  removed: 'danger',
};

interface CountsProps {
  lines: OutcomeLines;
  /** Only a sheet has rows to skip. */
  isSheet: boolean;
}

export function Counts({ lines, isSheet }: CountsProps): ReactElement {
  const t = useTranslator(importMessages);
  const format = useFormat();
  const always: Fate[] = isSheet
    ? ['added', 'changed', 'unchanged', 'skipped']
    : ['added', 'unchanged'];
  const shown = (Object.keys(TONES) as Fate[]).filter(
    (fate) => always.includes(fate) || lines[fate].length > 0,
  );
  return (
    <Row style={styles.counts} aria-live="polite" testID="import-counts">
      {shown.map((fate) => {
        const count = lines[fate].length;
        const tone = count > 0 ? TONES[fate] : 'neutral';
        const ground = tone === 'neutral' ? colors.surface : tones[tone].ground;
        return (
          <View key={fate} style={[styles.tile, { backgroundColor: ground }]}>
            <Text variant="label" tone={tone}>
              <Text variant="figure" tone={tone}>
                {format.number(count)}
              </Text>{' '}
              {t(`count.${fate}`, { count })}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'stretch' },
  tile: {
    flexBasis: 140,
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
