import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Sheet } from '@/components/overlay/Sheet';
import { SyringeCradle } from '@/components/pump/Syringe';
import { colors, radius, space } from '@/components/theme';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { containerInWords } from '@/services/i18n/clinicalWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { fits } from '@/services/pump/containers';
import { HOOKS, type Slot } from '@/services/pump/slots';
import { toMl, type Volume } from '@/services/pump/volume';
import { usePump } from '@/services/runtime/hooks';

import { LiveBag, LiveSyringe } from '../modules/LiveDrawings';
import {
  useFlow,
  useHasSpare,
  useLabelLines,
  usePlaceName,
  usePrinted,
  type Place,
  type Printed,
} from '../modules/useContainer';
import { useCommands } from '../useCommands';
import { useModule } from '../useDerived';

type SheetProps = Place & { onClose: () => void };

/** A bag or a syringe up close, and the spares that could take its place. */
export function ContainerSheet({ onClose, ...place }: SheetProps): ReactElement {
  const t = useTranslator(bedsideMessages);
  const term = useTranslator(clinicalMessages);
  const { read } = useCommands();
  const { slot, hook } = place;
  const printed = usePrinted(place);
  const hasSpare = useHasSpare(place);
  const type = useModule(slot, (module) => module.type);
  const hasSecondary = useModule(slot, ({ line }) => line.secondary !== null);
  return (
    <Sheet title={usePlaceName(place)} onClose={onClose} testID="container-card">
      {hasSecondary && (
        <SegmentedControl
          variant="cell"
          label={t('bag')}
          options={HOOKS.map((value) => ({ value, label: term(`segment.${value}`) }))}
          value={hook}
          onChange={(other) => read({ kind: 'container', slot, hook: other })}
        />
      )}
      {printed && (
        <View style={styles.closeUp}>
          {type === 'pump' ? (
            <LiveBag key={hook} {...place} width={72} height={112} />
          ) : (
            <SyringeCradle height={160}>
              <LiveSyringe slot={slot} height={160} />
            </SyringeCradle>
          )}
          <View style={styles.words}>
            <View style={styles.label}>
              <LabelWords {...printed} large />
            </View>
            <Contents {...place} drips={type === 'pump'} />
          </View>
        </View>
      )}
      {!printed && !hasSpare && <Text>{t('followsProgram')}</Text>}
      {printed && hook === 'secondary' && <SecondaryControls slot={slot} />}
      {hasSpare && (
        <Section title={t('spares')} description={t(`spares.${type}`)}>
          <Spares {...place} />
        </Section>
      )}
    </Sheet>
  );
}

export function SpareSheet({ onClose, ...place }: SheetProps): ReactElement {
  const t = useTranslator(bedsideMessages);
  const type = useModule(place.slot, (module) => module.type);
  return (
    <Sheet title={`${place.slot} · ${t(`choose.${type}`)}`} onClose={onClose}>
      <Text tone="quiet">{t(`spares.${type}`)}</Text>
      <Spares {...place} />
    </Sheet>
  );
}

function LabelWords({ label, syringeSizeMl, large }: Printed & { large?: boolean }): ReactElement {
  const term = useTranslator(clinicalMessages);
  const { name, details } = useLabelLines(label);
  return (
    <>
      <Text variant="strong" style={large ? styles.largeName : styles.name}>
        {name}
      </Text>
      {details.length > 0 && <Text style={large && styles.name}>{details.join(' ')}</Text>}
      {syringeSizeMl && <Text>{term('syringeOf', { size: syringeSizeMl })}</Text>}
    </>
  );
}

/** What can be read off the graduations: two figures. */
function roughMl(volume: Volume): number {
  return Number(toMl(volume, 2).toPrecision(2));
}

function Contents({ drips, ...place }: Place & { drips: boolean }): ReactElement {
  const t = useTranslator(bedsideMessages);
  const format = useFormat();
  const ml = useModule(place.slot, ({ line }) => roughMl(line[place.hook]?.remaining ?? 0));
  const dripping = t(useFlow(place) > 0 ? 'dripping' : 'notDripping');
  const level = ml > 0 ? t('aboutLeft', { volume: format.quantity(ml, 'mL') }) : t('empty');
  return <Text tone="quiet">{drips ? `${level} · ${dripping}` : level}</Text>;
}

function SecondaryControls({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(bedsideMessages);
  const { handle } = useCommands();
  const clamp = useModule(slot, ({ line }) =>
    line.secondaryClampOpen ? 'clampOpen' : 'clampShut',
  );
  const height = useModule(slot, ({ line }) => (line.secondaryRaised ? 'raised' : 'lowered'));
  return (
    <>
      <SegmentedControl
        label={t('secondaryClamp')}
        options={(['clampOpen', 'clampShut'] as const).map((value) => ({ value, label: t(value) }))}
        value={clamp}
        onChange={(to) => to !== clamp && handle({ type: 'toggleClamp', slot, hook: 'secondary' })}
      />
      <SegmentedControl
        label={t('secondaryHeight')}
        options={(['raised', 'lowered'] as const).map((value) => ({ value, label: t(value) }))}
        value={height}
        onChange={(to) => to !== height && handle({ type: 'toggleSecondaryHeight', slot })}
      />
    </>
  );
}

function Spares(place: Place): ReactElement {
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
              style={({ pressed }) => [styles.label, styles.closeUp, pressed && styles.pressed]}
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
  closeUp: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.sm },
  label: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.control,
  },
  largeName: { fontSize: 22 },
  name: { fontSize: 18 },
  spares: { gap: space.sm },
  pressed: { backgroundColor: colors.pressed },
});
