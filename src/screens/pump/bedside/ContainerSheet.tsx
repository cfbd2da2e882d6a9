import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Sheet } from '@/components/overlay/Sheet';
import { SyringeCradle } from '@/components/pump/Syringe';
import { space } from '@/components/theme';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { HOOKS, type Slot } from '@/services/pump/slots';

import { LiveBag, LiveSyringe } from '../modules/LiveDrawings';
import {
  useFlow,
  useHasSecondary,
  useHasSpare,
  usePlaceName,
  usePrinted,
  type Place,
} from '../modules/useContainer';
import { useCommands } from '../useCommands';
import { useModule } from '../useDerived';
import { labelFrame, LabelWords, roughMl } from './LabelWords';
import { Spares } from './Spares';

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
  const hasSecondary = useHasSecondary(slot);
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
            <View style={labelFrame}>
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

const styles = StyleSheet.create({
  closeUp: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.sm },
});
