import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/overlay/Sheet';
import { useAnnouncement } from '@/components/pump/Announcement';
import { LinePart } from '@/components/pump/LinePart';
import { Tube } from '@/components/pump/Tube';
import { colors, radius, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { isFaultAt, LINE_PLACES, type LinePlace } from '@/services/pump/line';
import type { Slot } from '@/services/pump/slots';

import { useCommands } from '../useCommands';
import { useModule } from '../useDerived';

interface TraceLineSheetProps {
  slot: Slot;
  looked: LinePlace[];
  onClose: () => void;
}

/** The line from the bag to the patient. A fault shows only where the learner has looked. */
export function TraceLineSheet({ slot, looked, onClose }: TraceLineSheetProps): ReactElement {
  const t = useTranslator(bedsideMessages);
  return (
    <Sheet title={t('traceLine', { slot })} onClose={onClose} testID="line-drawing">
      <Text variant="caption" tone="quiet">
        {t('traceHint')}
      </Text>
      <View>
        {LINE_PLACES.map((place) => (
          <View key={place}>
            {place === 'clamp' && <LinePart part="pump" faulty={false} />}
            <PlaceRow slot={slot} place={place} seen={looked.includes(place)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

interface PlaceRowProps {
  slot: Slot;
  place: LinePlace;
  seen: boolean;
}

function PlaceRow({ slot, place, seen }: PlaceRowProps): ReactElement {
  const t = useTranslator(bedsideMessages);
  const term = useTranslator(clinicalMessages);
  const { handle } = useCommands();
  const found = useModule(slot, ({ line }) => isFaultAt(line, place)) && seen;
  const isSyringe = useModule(slot, (module) => module.type === 'syringe');
  const finding = seen ? t(`${found ? 'faulty' : 'sound'}.${place}`) : '';
  useAnnouncement(finding);

  return (
    <View style={[styles.row, found && styles.found]}>
      <Pressable
        role="button"
        onPress={() => handle({ type: 'inspectLine', place })}
        style={({ pressed }) => [styles.row, styles.fill, pressed && styles.pressed]}
      >
        {/* Large text makes a row taller than its drawing, and more tubing fills the gap. */}
        <View style={styles.drawing}>
          <View style={styles.fill}>{place !== 'container' && <Tube />}</View>
          <LinePart part={place === 'container' && isSyringe ? 'syringe' : place} faulty={found} />
          <View style={styles.fill}>{place !== 'cannula' && <Tube />}</View>
        </View>
        <View style={styles.fill}>
          <Text variant="strong">{term(`place.${place}`)}</Text>
          <Text variant="caption" tone={found ? 'caution' : 'quiet'} aria-live="polite">
            {finding}
          </Text>
        </View>
      </Pressable>
      {found && (
        <Button
          variant="primary"
          label={t(`fix.${place}`)}
          onPress={() => handle({ type: 'fixLine', place })}
          style={styles.fix}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.md },
  fill: { flex: 1 },
  drawing: { alignSelf: 'stretch' },
  pressed: { backgroundColor: colors.pressed },
  found: { backgroundColor: colors.cautionTint },
  fix: { maxWidth: '38%', marginRight: space.sm },
});
