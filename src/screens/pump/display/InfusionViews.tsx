import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelBadge } from '@/components/pump/ChannelBadge';
import { pumpColors } from '@/components/pump/pumpColors';
import { PumpText } from '@/components/pump/PumpText';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import type { Infusion, Module } from '@/services/pump/module';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { useChannelStatus, useShownProgram } from '../modules/useChannel';
import { Readout } from '../Readout';
import { useModule } from '../useDerived';
import { useLayout } from '../useLayout';
import { Band, bandStyles } from './Band';
import { Figure, FigureRow, LiveNote, RowNote, useRowSizes } from './FigureRow';
import { DrugTitle } from './PageTitle';
import { mlLeft, percentDone, secondsLeft } from './progress';
import { useDisplayType } from './useDisplayType';

const WIDTH_FOR_TIME = 330;
const HEIGHT_FOR_BARS = 220;

function figureOn({ infusion }: Module, figureOf: (infusion: Infusion) => number): number {
  return infusion ? figureOf(infusion) : 0;
}

export function InfusionDetail({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const { drug, weightKg, doseValue, doseUnit, rateMlH } = useShownProgram(slot);
  const rows = [
    { label: term('field.weight'), value: weightKg, unit: 'kg' },
    { label: term('field.dose'), value: doseValue, unit: format.unit(doseUnit) },
    { label: term('field.rate'), value: rateMlH, unit: 'mL/h' },
  ].filter(({ value }) => value !== null);
  const nextRate = useModule(slot, ({ infusion }) =>
    (infusion?.bolus ?? infusion?.secondary) ? infusion.primary.program.rateMlH : null,
  );
  const units = [...rows.map((row) => row.unit), 'mL', ...(nextRate ? ['mL/h'] : [])];
  const sizes = useRowSizes(units, false);
  return (
    <>
      <DrugTitle slot={slot} drug={drug} tag={useChannelStatus(slot).stateWords} />
      {rows.map(({ label, value, unit }) => (
        <FigureRow key={label} label={label} unit={unit} sizes={sizes}>
          <Figure read={() => ({ text: format.number(value ?? 0) })} sizes={sizes} />
        </FigureRow>
      ))}
      <FigureRow label={term('field.vtbi')} note={<TimeLeft slot={slot} />} unit="mL" sizes={sizes}>
        <Figure
          read={({ modules }) => ({ text: format.number(figureOn(modules[slot], mlLeft)) })}
          sizes={sizes}
        />
      </FigureRow>
      {nextRate !== null && (
        <FigureRow label={t('thenPrimary')} unit="mL/h" sizes={sizes}>
          <Figure
            read={() => ({ text: format.number(nextRate), color: pumpColors.displayQuiet })}
            sizes={sizes}
          />
        </FigureRow>
      )}
      <ProgressBar slot={slot} height={3} />
    </>
  );
}

function TimeLeft({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(pumpMessages);
  const format = useFormat();
  return (
    <LiveNote
      read={({ modules }) => {
        const seconds = figureOn(modules[slot], secondsLeft);
        return seconds > 0 ? t('left', { amount: format.duration(seconds) }) : '';
      }}
    />
  );
}

export function InfusionSummary({ slot }: { slot: Slot }): ReactElement {
  const { small, body, title } = useDisplayType();
  const { name } = useShownProgram(slot);
  const { stateWords } = useChannelStatus(slot);
  const { display } = useLayout();
  const isWide = display.width >= WIDTH_FOR_TIME;
  const selected = usePump((pump) => pump.selected === slot);
  return (
    <Band accessible style={styles.summary}>
      <ChannelBadge slot={slot} size={title + 7} selected={selected} />
      <View style={bandStyles.fill}>
        <View style={styles.line}>
          <PumpText
            size={name.length > 20 ? small : body}
            weight="semiBold"
            numberOfLines={1}
            style={bandStyles.fill}
          >
            {name}
          </PumpText>
          {isWide && <VtbiLeft slot={slot} size={body} />}
        </View>
        <View style={styles.line}>
          <RowNote text={stateWords} />
          {isWide ? <TimeLeft slot={slot} /> : <VtbiLeft slot={slot} size={small} />}
        </View>
      </View>
      {display.height >= HEIGHT_FOR_BARS && <ProgressBar slot={slot} height={2} />}
    </Band>
  );
}

function VtbiLeft({ slot, size }: { slot: Slot; size: number }): ReactElement {
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const name = term('field.vtbi');
  return (
    <Readout
      size={size}
      weight="medium"
      read={({ modules }) => ({
        text: `${name} ${format.quantity(figureOn(modules[slot], mlLeft), 'mL')}`,
      })}
    />
  );
}

function ProgressBar({ slot, height }: { slot: Slot; height: number }): ReactElement {
  const scaleX = useModule(slot, (module) => figureOn(module, percentDone)) / 100;
  return (
    <View style={[styles.track, { height }]}>
      <View style={[styles.done, { transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, maxHeight: 72 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: pumpColors.displayPanel,
  },
  done: { flex: 1, transformOrigin: 'left', backgroundColor: pumpColors.displayActive },
});
