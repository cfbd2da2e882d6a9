import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/form/Chip';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { showNotice } from '@/components/overlay/notices';
import { space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { CLOCK_SPEEDS } from '@/services/pump/clock';
import type { InstructorCommand } from '@/services/pump/commands';
import { POWER_SOURCES, powerSource } from '@/services/pump/power';
import { usePump, useRuntime } from '@/services/runtime/hooks';

import { ActiveAlarms } from '../ActiveAlarms';
import type { LiveAction } from '../live/LiveActionSheet';
import { PanelCard } from '../PanelCard';
import { useCommand } from '../useCommand';
import { BatteryLevel } from './BatteryLevel';

const CUT_OUTLET: InstructorCommand = { type: 'setFault', slot: null, fault: 'deadOutlet' };
const RESTORE_OUTLET: InstructorCommand = { type: 'setPower', source: 'mains' };

interface UnitControlsProps {
  onAction: (action: LiveAction) => void;
}

/** What belongs to no one channel: the clock, the power and the bedside. */
export function UnitControls({ onAction }: UnitControlsProps): ReactElement {
  const t = useTranslator(panelMessages);
  const term = useTranslator(clinicalMessages);
  const send = useCommand();
  const { session } = useRuntime();
  const speed = usePump((pump) => pump.clock.speed);
  const source = usePump((pump) => powerSource(pump.power));
  const isOutletDead = usePump((pump) => pump.power.outletDead);

  const startNewPatient = (): void => {
    session.newPatient();
    showNotice(t('newPatientStarted'), { tone: 'success' });
  };

  return (
    <PanelCard>
      <Row style={styles.settings}>
        <SegmentedControl
          label={t('clockSpeed')}
          options={CLOCK_SPEEDS.map((value) => ({
            value,
            label: `${value}x`,
            testID: `speed-${value}`,
          }))}
          value={speed}
          onChange={(chosen) => send({ type: 'setSpeed', speed: chosen })}
          style={styles.grow}
        />
        <SegmentedControl
          label={t('power')}
          options={POWER_SOURCES.map((value) => ({
            value,
            label: term(`power.${value}`),
            testID: `power-${value}`,
          }))}
          value={source}
          onChange={(chosen) => send({ type: 'setPower', source: chosen })}
          style={styles.grow}
        />
        <BatteryLevel />
        <ActiveAlarms slot={null} />
      </Row>
      <Row>
        <Button
          icon={ClipboardPlus}
          label={t('newOrder')}
          onPress={() => onAction({ kind: 'order' })}
          style={styles.action}
        />
        <Button
          icon={MessageSquareText}
          label={t('learnerCue')}
          onPress={() => onAction({ kind: 'cue' })}
          style={styles.action}
        />
        <Button
          icon={UserPlus}
          label={t('newPatient')}
          onPress={startNewPatient}
          testID="new-patient"
          style={styles.action}
        />
        <Chip
          label={term('fault.deadOutlet')}
          selected={isOutletDead}
          onPress={() => send(isOutletDead ? RESTORE_OUTLET : CUT_OUTLET)}
        />
      </Row>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  settings: { alignItems: 'stretch', columnGap: space.md },
  grow: { flexGrow: 1 },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
