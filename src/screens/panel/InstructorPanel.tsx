import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWideLayout } from '@/components/page/useWideLayout';
import { space } from '@/components/theme';
import { PinClearedBanner } from '@/screens/lock/PinClearedBanner';
import { StorageBanner } from '@/screens/startup/StorageBanner';
import { useTranslator } from '@/services/i18n/hooks';
import { accessMessages } from '@/services/i18n/messages/access';
import { useLock } from '@/services/runtime/useLock';

import { Channels } from './channels/Channels';
import { LiveActionSheet, type LiveAction } from './live/LiveActionSheet';
import { PanelCard } from './PanelCard';
import { PanelFrame } from './PanelFrame';
import { PanelHeader } from './PanelHeader';
import { PanelLinks } from './PanelLinks';
import { ClickerSwitch } from './runner/ClickerSwitch';
import { MarkMoment } from './runner/MarkMoment';
import { ObservedChecks } from './runner/ObservedChecks';
import { Runner } from './runner/Runner';
import { UnitControls } from './unit/UnitControls';

/** From this width the scenario stands beside the pump's controls. */
const SIDE_BY_SIDE = 1024;

export function InstructorPanel(): ReactElement {
  const title = useTranslator(accessMessages)('instructorPanel');
  const close = useLock((lock) => lock.lock);
  const isTablet = useWideLayout();
  const isSideBySide = useWideLayout(SIDE_BY_SIDE);
  const [action, setAction] = useState<LiveAction | null>(null);
  const inHalves = isTablet && !isSideBySide;

  return (
    <>
      <PanelFrame title={title} onClose={close}>
        <PanelHeader title={title} onClose={close}>
          {isTablet && <ClickerSwitch />}
        </PanelHeader>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          testID="panel-body"
          contentContainerStyle={styles.body}
        >
          <StorageBanner />
          <PinClearedBanner />
          <View style={[styles.stack, isSideBySide && styles.row]}>
            <View style={[styles.stack, isSideBySide && styles.side, inHalves && styles.row]}>
              <PanelCard style={inHalves && styles.share}>
                <Runner />
                <MarkMoment />
              </PanelCard>
              {isTablet && <ObservedChecks style={inHalves && styles.share} />}
            </View>
            <View style={[styles.stack, isSideBySide && styles.share]}>
              {isTablet && <UnitControls onAction={setAction} />}
              <Channels onAction={setAction} />
            </View>
          </View>
          {/* A phone scrolls, so the channels come straight after the runner. */}
          {!isTablet && (
            <>
              <UnitControls onAction={setAction} />
              <ObservedChecks />
              <PanelCard>
                <ClickerSwitch />
              </PanelCard>
            </>
          )}
        </ScrollView>
        <PanelLinks />
      </PanelFrame>
      {action && <LiveActionSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.sm },
  stack: { gap: space.sm },
  row: { flexDirection: 'row' },
  side: { width: '29%' },
  share: { flex: 1 },
});
