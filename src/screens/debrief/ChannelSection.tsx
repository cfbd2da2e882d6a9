import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimelineChart } from '@/components/chart/TimelineChart';
import { useWideLayout } from '@/components/page/useWideLayout';
import { colors, radius, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Pin } from '@/services/debrief/chart/chart';
import { kindsAmong } from '@/services/debrief/chart/chartPins';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import type { ChannelPage } from '@/services/reports/channelPage';
import { eventLine } from '@/services/reports/debriefPage';
import { wordingIn } from '@/services/reports/debriefWording';

import { DataTable } from './DataTable';
import { EventLines } from './EventLines';

const PLOT_HEIGHT = 160;

function Timeline({ title, summary, draw }: NonNullable<ChannelPage['timeline']>): ReactElement {
  const t = useTranslator(debriefMessages);
  const locale = useLocale();
  const [width, setWidth] = useState(0);
  // Turning the device regroups the pins, so the choice is kept as one of the pin's events.
  const [chosenSeq, setChosenSeq] = useState<number>();
  const chart = useMemo(
    () => (width > 0 ? draw({ width, plotHeight: PLOT_HEIGHT }) : null),
    [draw, width],
  );
  const selected = chart?.pins.find(({ marks }) =>
    marks.some(({ event }) => event.seq === chosenSeq),
  );
  const pinLabel = ({ number, marks }: Pin): string =>
    t('chart.pin', {
      number,
      at: wordingIn(locale).clock(marks[0]?.event.pumpMs ?? 0),
      events: kindsAmong(marks)
        .map((kind) => t(`mark.${kind}`))
        .join(', '),
    });

  return (
    <View
      style={styles.timeline}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      testID="timeline"
    >
      <View>
        <Text variant="strong">{title}</Text>
        {chart && chart.pins.length > 0 && (
          <Text variant="caption" tone="quiet">
            {t('chart.hint')}
          </Text>
        )}
      </View>
      {chart && (
        <TimelineChart
          chart={chart}
          summary={summary}
          pinLabel={pinLabel}
          selected={selected}
          onSelect={(pin) => setChosenSeq(pin?.marks[0]?.event.seq)}
        />
      )}
      <View aria-live="polite" style={selected && styles.events}>
        {selected && (
          <EventLines
            key={chosenSeq}
            lines={selected.marks.map(({ event }) => eventLine(event, locale))}
          />
        )}
      </View>
    </View>
  );
}

export function ChannelSection({ channel }: { channel: ChannelPage }): ReactElement {
  const t = useTranslator(debriefMessages);
  const isWide = useWideLayout();
  const [showsAll, setShowsAll] = useState(false);
  const tables = channel.tables.filter(({ disagree }) => disagree || isWide || showsAll);
  return (
    <Section title={channel.title} description={channel.reached}>
      {(channel.timeline !== null || channel.tables.length > 0) && (
        <Card>
          {channel.timeline && <Timeline {...channel.timeline} />}
          {tables.map((table) => (
            <DataTable key={table.corner} table={table} />
          ))}
          {tables.length < channel.tables.length && (
            <Button variant="quiet" label={t('showSettings')} onPress={() => setShowsAll(true)} />
          )}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: space.sm },
  events: { padding: space.md, backgroundColor: colors.brandTint, borderRadius: radius.md },
});
