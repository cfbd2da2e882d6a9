import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelBadge } from '@/components/pump/ChannelBadge';
import { colors, space } from '@/components/theme';
import { Text, type TextProps } from '@/components/ui/Text';
import { toneOfAlarm } from '@/screens/panel/ActiveAlarms';
import { eventWords } from '@/services/i18n/describeEvent';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { logMessages } from '@/services/i18n/messages/log';
import { MS_PER_SECOND } from '@/services/pump/clock';
import type { EventCode, EventDetail, EventLogEntry } from '@/services/session/eventLog';

const BADGE_SIZE = 24;

const TONE_OF_CODE: Partial<Record<EventCode, TextProps['tone']>> = {
  labelMismatch: 'danger',
  hardLimitBlock: 'danger',
  override: 'caution',
  restartRefused: 'caution',
  marked: 'info',
};

function toneOf(detail: EventDetail): TextProps['tone'] {
  return detail.code === 'alarmRaised' ? toneOfAlarm(detail.kind) : TONE_OF_CODE[detail.code];
}

export const EventRow = memo(function EventRow({ event }: { event: EventLogEntry }): ReactElement {
  const t = useTranslator(logMessages);
  const format = useFormat();
  const [headline, particulars] = eventWords(event.detail, useLocale());

  return (
    <View accessible style={styles.row}>
      <Text variant="label" tone="quiet" style={styles.time}>
        {format.clock(event.simTime / MS_PER_SECOND)}
      </Text>
      <View style={styles.channel}>
        {event.moduleSlot && <ChannelBadge slot={event.moduleSlot} size={BADGE_SIZE} selected />}
      </View>
      <View style={styles.texts}>
        <View style={styles.words}>
          <Text variant="strong" tone={toneOf(event.detail)}>
            {headline}
          </Text>
          {particulars ? <Text variant="caption">{particulars}</Text> : null}
        </View>
        <Text variant="caption" tone="quiet">
          {`${t(`by.${event.by}`)} · ${format.timeWithSeconds(event.wallTime)}`}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  time: { minWidth: 52, flexShrink: 0, paddingTop: 2, textAlign: 'right' },
  channel: { width: BADGE_SIZE },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2 },
});
