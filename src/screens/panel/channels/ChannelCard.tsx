import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { MODULE_TYPES, type Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { ActiveAlarms } from '../ActiveAlarms';
import type { LiveAction } from '../live/LiveActionSheet';
import { PanelCard } from '../PanelCard';
import { useCommand } from '../useCommand';
import { ChannelKeys } from './ChannelKeys';
import { ChannelTitle } from './ChannelTitle';
import { ChannelTruth } from './ChannelTruth';
import { HiddenFaults } from './HiddenFaults';

interface ChannelCardProps {
  slot: Slot;
  keysAcross: number;
  onAction: (action: LiveAction) => void;
  style: StyleProp<ViewStyle>;
}

function AttachButtons({ slot }: { slot: Slot }): ReactElement[] {
  const term = useTranslator(clinicalMessages);
  const t = useTranslator(panelMessages);
  const send = useCommand();
  return MODULE_TYPES.map((moduleType) => (
    <Button
      key={moduleType}
      label={`+ ${term(`moduleType.${moduleType}`)}`}
      accessibilityLabel={t('onChannel', { action: t(`attach.${moduleType}`), slot })}
      onPress={() => send({ type: 'attach', slot, moduleType })}
      testID={`attach-${slot}-${moduleType}`}
      style={styles.attach}
    />
  ));
}

/** What comes and goes is below the keys, so that a key does not move from under a finger. */
export function ChannelCard({ slot, keysAcross, onAction, style }: ChannelCardProps): ReactElement {
  const term = useTranslator(clinicalMessages);
  const isAttached = usePump((pump) => pump.modules[slot].attached);
  return (
    <PanelCard role="group" aria-label={term('channel', { slot })} style={[styles.card, style]}>
      <ChannelTitle slot={slot} />
      {isAttached ? (
        <>
          <ChannelTruth slot={slot} />
          <ChannelKeys slot={slot} keysAcross={keysAcross} onAction={onAction} />
        </>
      ) : (
        <Row>
          <AttachButtons slot={slot} />
        </Row>
      )}
      <ActiveAlarms slot={slot} />
      {isAttached && <HiddenFaults slot={slot} />}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  attach: { flexGrow: 1, paddingHorizontal: 2, paddingVertical: 2 },
  card: { gap: 3, padding: 6 },
});
