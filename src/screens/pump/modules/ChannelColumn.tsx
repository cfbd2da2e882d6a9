import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';
import { Tube } from '@/components/pump/Tube';
import { TOUCH_TARGET } from '@/components/theme';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { useModule } from '../useDerived';
import { useLayout } from '../useLayout';
import { columnParts } from './columnParts';
import { HangingBags, SyringeTag } from './Hanging';
import { ClampControl, DoorControl, ReleaseKey } from './ModuleControls';
import { ModuleFace } from './ModuleFace';

/** One channel on a tablet: what hangs, the module, and the line on to the patient. */
export const ChannelColumn = memo(function ChannelColumn({ slot }: { slot: Slot }): ReactElement {
  const { channel, margin, arrangement } = useLayout();
  const { hangHeight, bodyHeight, padding, doorHeight } = columnParts(channel);
  const Hanging = useModule(slot, (module) => module.type) === 'pump' ? HangingBags : SyringeTag;
  const loaded = useModule(slot, (module) => module.loaded);
  const selected = usePump((pump) => pump.selected === slot);
  return (
    <>
      <Hanging slot={slot} width={channel.width} height={hangHeight} />
      <View
        style={[
          casing.shell,
          selected && casing.selected,
          styles.body,
          { height: bodyHeight, padding, gap: padding },
        ]}
      >
        <ModuleFace slot={slot} />
        <DoorControl slot={slot} height={doorHeight} />
        <ReleaseKey slot={slot} style={styles.key} />
      </View>
      <View>
        <View style={[styles.line, arrangement === 'flanked' && { bottom: -margin }]}>
          <Tube primed={loaded} />
        </View>
        <ClampControl slot={slot} hook="primary" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  body: { zIndex: 1 },
  key: { height: TOUCH_TARGET },
  line: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0 },
});
