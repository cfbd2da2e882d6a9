import { ALARM_LOOK, pumpColors } from '@/components/pump/pumpColors';
import type { Light } from '@/components/pump/StatusLight';
import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { ALARM_POLICY, alarmsOn } from '@/services/pump/alarmPolicy';
import { activeSegment, channelRate, type Module } from '@/services/pump/module';
import { moduleState } from '@/services/pump/reading';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { holdSecondsLeft } from '../display/progress';
import { useDerived, useModule } from '../useDerived';

interface ShownProgram {
  /** The drug's, or with no program the module's own. */
  name: string;
  drug: Drug | null;
  weightKg: number | null;
  doseValue: number | null;
  doseUnit: string;
  rateMlH: number | null;
}

/** What the channel believes it is giving. In KVO the programmed dose no longer holds. */
export function useShownProgram(slot: Slot): ShownProgram {
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const type = useModule(slot, (module) => module.type);
  const program = useModule(slot, ({ infusion }) => infusion && activeSegment(infusion).program);
  const complete = useModule(slot, ({ infusion }) => infusion?.complete);
  const rateMlH = useModule(slot, ({ infusion }) => infusion && channelRate(infusion));
  const unnamed = term(program ? 'basicInfusion' : `moduleType.${type}`);
  return {
    name: program?.drug ? format.text(program.drug.name) : unnamed,
    drug: program?.drug ?? null,
    weightKg: program?.weightKg ?? null,
    doseValue: complete ? null : (program?.doseValue ?? null),
    doseUnit: program?.doseUnit ?? '',
    rateMlH,
  };
}

interface ChannelStatus {
  light: Light;
  /** Such as `Infusing`, `Bolus` or `On hold 42:10`. */
  stateWords: string;
  /** The alarm where there is one, and else the state. */
  words: string;
  /** The same, for a phone's tab. */
  briefWords: string;
  ink: string;
  ground: string;
}

function segmentKind({ infusion }: Module): 'primary' | 'secondary' | 'bolus' {
  return infusion ? activeSegment(infusion).kind : 'primary';
}

export function useChannelStatus(slot: Slot): ChannelStatus {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const state = usePump((pump) => moduleState(pump, slot));
  const holdSeconds = usePump((pump) => holdSecondsLeft(pump, slot));
  const segment = useModule(slot, segmentKind);
  const alarm = useDerived(
    (pump) => pump.alarms,
    (alarms) => alarmsOn(alarms, slot)[0],
  );

  const isQueued = state === 'running' && segment !== 'primary';
  const doing = holdSeconds
    ? t('onHold')
    : term(isQueued ? `segment.${segment}` : `state.${state}`);
  const stateWords = holdSeconds ? `${doing} ${format.clock(holdSeconds)}` : doing;
  const priority = alarm && ALARM_POLICY[alarm.kind].priority;
  // The unit words its own alarms. They light every module, which goes on saying what it is doing.
  if (priority && alarm.slot) {
    const { marks, ink, ground } = ALARM_LOOK[priority];
    const inKvo = state === 'kvo';
    const words = `${marks} ${term(`alarm.${alarm.kind}`)}${inKvo ? ` · ${doing}` : ''}`;
    const briefWords = `${marks} ${inKvo ? doing : t(`short.${alarm.kind}`)}`;
    return { light: priority, stateWords, words, briefWords, ink, ground };
  }
  const flows = state === 'running' || state === 'kvo';
  return {
    light: priority ?? (flows ? 'running' : 'off'),
    stateWords,
    words: stateWords,
    briefWords: state === 'programming' ? t('short.programming') : doing,
    ink: flows ? pumpColors.displayRunning : pumpColors.displayText,
    ground: pumpColors.displayPanel,
  };
}
