import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/overlay/Sheet';
import { colors, space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { containerInWords } from '@/services/i18n/clinicalWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { fits } from '@/services/pump/containers';
import { usePump } from '@/services/runtime/hooks';

import type { Place } from '../modules/useContainer';
import { useCommands } from '../useCommands';
import { useModule } from '../useDerived';
import { labelFrame, LabelWords, roughMl } from './LabelWords';

export function SpareSheet({ onClose, ...place }: Place & { onClose: () => void }): ReactElement {
  const t = useTranslator(bedsideMessages);
  const type = useModule(place.slot, (module) => module.type);
  return (
    <Sheet title={`${place.slot} · ${t(`choose.${type}`)}`} onClose={onClose}>
      <Text tone="quiet">{t(`spares.${type}`)}</Text>
      <Spares {...place} />
    </Sheet>
  );
}

/** The spares that fit here, each chosen by its label. */
export function Spares(place: Place): ReactElement {
  const t = useTranslator(bedsideMessages);
  const format = useFormat();
  const locale = useLocale();
  const { handle, read } = useCommands();
  const spares = usePump((pump) => pump.bedside.spares);
  const type = useModule(place.slot, (module) => module.type);
  const hang = (index: number): void => {
    // The sheet closes first, as it would hide the reason for a refusal.
    read(null);
    handle({ type: 'hangSpare', ...place, index });
  };
  return (
    <View style={styles.spares}>
      {spares.map(
        (spare, index) =>
          fits(spare, type, place.hook) && (
            <Pressable
              key={index}
              role="button"
              aria-label={`${t(`hang.${type}`)} ${containerInWords(spare, locale)}`}
              onPress={() => hang(index)}
              style={({ pressed }) => [styles.spare, pressed && styles.pressed]}
            >
              <View style={styles.fill}>
                <LabelWords label={spare.label} syringeSizeMl={spare.syringeSizeMl} />
                {spare.remaining < spare.full && (
                  <Text tone="quiet">
                    {t('aboutLeft', { volume: format.quantity(roughMl(spare.remaining), 'mL') })}
                  </Text>
                )}
              </View>
              <Text variant="strong" tone="info">
                {t(`hang.${type}`)}
              </Text>
            </Pressable>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spares: { gap: space.sm },
  spare: { ...labelFrame, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  pressed: { backgroundColor: colors.pressed },
});
