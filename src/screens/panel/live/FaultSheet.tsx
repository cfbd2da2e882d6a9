import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Switch } from '@/components/form/Switch';
import { Sheet } from '@/components/overlay/Sheet';
import { space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import {
  OCCLUSION_SITES,
  type InstructorCommand,
  type OcclusionSite,
} from '@/services/pump/commands';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { useCommand } from '../useCommand';

const SECONDARY_FAULTS = ['shutSecondaryClamp', 'lowSecondary'] as const;

/** Faults that have a place, which the learner must trace the line to find. */
export function FaultSheet({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactElement {
  const t = useTranslator(panelMessages);
  const term = useTranslator(clinicalMessages);
  const send = useCommand();
  const hasSecondary = usePump((pump) => pump.modules[slot].line.secondary !== null);
  const [isSilent, setIsSilent] = useState(false);

  const downstream = (site: OcclusionSite): InstructorCommand =>
    isSilent
      ? { type: 'setFault', slot, fault: site }
      : { type: 'injectAlarm', slot, kind: 'occlusionDown', site };
  const choice = (label: string, command: InstructorCommand): ReactElement => {
    const choose = (): void => {
      onClose();
      send(command);
    };
    return <Button key={label} label={label} onPress={choose} />;
  };

  return (
    <Sheet title={t('faultTitle', { slot })} onClose={onClose}>
      <View style={styles.group}>
        <Text variant="label">{term('alarm.occlusionDown')}</Text>
        <Switch
          label={t('silent')}
          hint={t('silentHint')}
          value={isSilent}
          onChange={setIsSilent}
        />
        {OCCLUSION_SITES.map((site) => choice(term(`fault.${site}`), downstream(site)))}
      </View>
      <View style={styles.group}>
        <Text variant="label">{term('alarm.occlusionUp')}</Text>
        {choice(t('kinkAbove'), { type: 'injectAlarm', slot, kind: 'occlusionUp', site: 'kink' })}
      </View>
      {hasSecondary && (
        <View style={styles.group}>
          <Text variant="label">{t('secondaryFaults')}</Text>
          {SECONDARY_FAULTS.map((fault) =>
            choice(term(`fault.${fault}`), { type: 'setFault', slot, fault }),
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
