import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/components/theme';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LIMIT_NAMES, type Limits } from '@/services/clinical/limits';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { isPositive } from '@/services/library/limitFigures';

import { limitZones, ZONE_KINDS, type ZoneKind } from './limitZones';

const ZONE_COLORS: Record<ZoneKind, string> = {
  accepted: colors.running,
  asks: colors.caution,
  refused: colors.alarm,
};

/** Limits that are half typed, such as the `0.` of 0.5, are not drawn. */
function drawable(typed: Limits): Limits {
  const limits = { ...typed };
  for (const name of LIMIT_NAMES) if (!isPositive(typed[name])) limits[name] = null;
  return limits;
}

/** What the pump does with each value: hard limits are marked above the band, and soft ones below. */
export function LimitBand({ limits: typed }: { limits: Limits }): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const limits = drawable(typed);
  if (LIMIT_NAMES.every((name) => limits[name] === null)) {
    return (
      <Text variant="caption" tone="quiet">
        {t('noLimits')}
      </Text>
    );
  }

  const { zones, placeOf } = limitZones(limits);
  return (
    <View aria-hidden testID="limit-band">
      <Marks min={limits.hardMin} max={limits.hardMax} placeOf={placeOf} />
      <View style={styles.band}>
        {zones.map(({ kind, share }, index) => (
          <View
            key={index}
            style={{ width: `${share * 100}%`, backgroundColor: ZONE_COLORS[kind] }}
          />
        ))}
      </View>
      <Marks min={limits.softMin} max={limits.softMax} placeOf={placeOf} />
      <Row style={styles.legend}>
        {ZONE_KINDS.map((kind) => (
          <Row key={kind}>
            <View style={[styles.swatch, { backgroundColor: ZONE_COLORS[kind] }]} />
            <Text variant="caption" tone="quiet">
              {t(`zone.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

interface MarksProps {
  min: number | null;
  max: number | null;
  placeOf: (limit: number) => number;
}

/** A minimum is written to the left of its place and a maximum to the right, so they never meet. */
function Marks({ min, max, placeOf }: MarksProps): ReactElement {
  const format = useFormat();
  return (
    <View style={styles.marks}>
      {min !== null && (
        <View style={[styles.mark, styles.min, { width: `${placeOf(min) * 100}%` }]}>
          <Text variant="label">{format.number(min)}</Text>
        </View>
      )}
      {max !== null && (
        <View style={[styles.mark, styles.max, { width: `${(1 - placeOf(max)) * 100}%` }]}>
          <Text variant="label">{format.number(max)}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: 16, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
  marks: { flexDirection: 'row' },
  mark: { flexShrink: 1, padding: space.xs, borderColor: colors.ink },
  min: { alignItems: 'flex-end', borderRightWidth: 1 },
  max: { marginLeft: 'auto', borderLeftWidth: 1 },
  legend: { justifyContent: 'center', columnGap: space.lg, marginTop: space.sm },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },
});
