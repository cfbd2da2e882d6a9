import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/form/Chip';
import { useWideLayout } from '@/components/page/useWideLayout';
import { colors, space } from '@/components/theme';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { logMessages } from '@/services/i18n/messages/log';
import { EVENT_TYPES, type EventType } from '@/services/session/eventLog';

/** A reading follows nearly every event, so readings show only when they are asked for. */
export const STORY_TYPES = EVENT_TYPES.filter((type) => type !== 'delivery');

/** In a lower window, wrapped chips would leave no room for events. */
const WRAP_FROM_HEIGHT = 700;

export interface LogView {
  /** Empty for the whole story. */
  types: EventType[];
  newestFirst: boolean;
}

interface LogFiltersProps {
  view: LogView;
  onChange: (view: LogView) => void;
}

export function LogFilters({ view, onChange }: LogFiltersProps): ReactElement {
  const t = useTranslator(logMessages);
  const common = useTranslator(commonMessages);
  const { height } = useWindowDimensions();
  const wraps = useWideLayout() && height >= WRAP_FROM_HEIGHT;
  const { types, newestFirst } = view;
  const show = (chosen: EventType[]): void => onChange({ ...view, types: chosen });
  const toggle = (type: EventType): void =>
    show(types.includes(type) ? types.filter((each) => each !== type) : [...types, type]);

  const chips = (
    <Row style={[styles.chips, !wraps && styles.oneLine]}>
      <Chip label={common('all')} selected={types.length === 0} onPress={() => show([])} />
      {EVENT_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`type.${type}`)}
          selected={types.includes(type)}
          onPress={() => toggle(type)}
        />
      ))}
      <View style={styles.rule} />
      <Chip
        label={t('newestFirst')}
        selected={newestFirst}
        onPress={() => onChange({ ...view, newestFirst: !newestFirst })}
      />
    </Row>
  );

  return (
    <View role="group" aria-label={t('filter')} style={styles.filters}>
      {wraps ? chips : <ScrollView horizontal>{chips}</ScrollView>}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { backgroundColor: colors.page, borderBottomColor: colors.line, borderBottomWidth: 1 },
  chips: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm },
  oneLine: { flexWrap: 'nowrap' },
  rule: { width: 1, height: 28, marginHorizontal: space.xs, backgroundColor: colors.edge },
});
