import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Chart, Pin } from '@/services/debrief/chart/chart';

import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChartDrawing } from './ChartDrawing';

interface TimelineChartProps {
  chart: Chart;
  /** What the lines show, for a screen reader. */
  summary: string;
  pinLabel: (pin: Pin) => string;
  selected: Pin | undefined;
  onSelect: (pin: Pin | undefined) => void;
}

/** The dose ordered against the dose delivered, with a numbered pin over each group of events. */
export function TimelineChart({
  chart,
  summary,
  pinLabel,
  selected,
  onSelect,
}: TimelineChartProps): ReactElement {
  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={summary}>
        <ChartDrawing drawing={chart} />
      </View>
      {chart.pins.map((pin) => {
        const isSelected = pin === selected;
        return (
          <Pressable
            key={pin.number}
            role="button"
            aria-label={pinLabel(pin)}
            aria-expanded={isSelected}
            onPress={() => onSelect(isSelected ? undefined : pin)}
            style={[
              styles.target,
              { left: pin.x - TOUCH_TARGET / 2, top: pin.y - TOUCH_TARGET / 2 },
            ]}
          >
            {({ pressed }) => (
              <View style={[styles.pin, pressed && styles.pressed, isSelected && styles.selected]}>
                <Text variant="small" tone={isSelected ? 'inverse' : 'info'}>
                  {pin.number}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
      <Row style={styles.legend}>
        {chart.legend.map(({ label, sample }) => (
          <View key={label} style={styles.entry}>
            <ChartDrawing drawing={sample} />
            <Text variant="caption" tone="quiet">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.brand,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  pressed: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  legend: { columnGap: space.lg, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
