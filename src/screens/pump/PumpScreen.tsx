import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TouchSurface } from '@/components/pump/keys/TouchSurface';
import { PointerContext } from '@/components/pump/Pointer';
import { colors } from '@/components/theme';
import { InstructorAccess } from '@/screens/panel/InstructorAccess';
import { PracticeSheets } from '@/screens/practice/lateParts';
import { useLive, usePracticeView } from '@/services/runtime/hooks';
import { hasOrder } from '@/services/runtime/practiceView';

import { BedsideSheets } from './bedside/BedsideSheets';
import { TopBar } from './bedside/TopBar';
import { Device } from './Device';
import { pumpLayout } from './layout';
import { MotionProvider } from './MotionProvider';
import { createScreenStore, ScreenStoreContext } from './screenState';
import { LayoutContext, useLayout } from './useLayout';

export function PumpScreen(): ReactElement {
  const [screen] = useState(createScreenStore);
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isPractising = usePracticeView((view) => view.page !== null);
  const withOrder = usePracticeView(hasOrder);
  const layout = useMemo(
    () => pumpLayout({ width: width - left - right, height: height - top - bottom }, withOrder),
    [width, height, top, right, bottom, left, withOrder],
  );
  const safeArea = {
    top,
    left,
    width: layout.width,
    height: layout.height,
    paddingHorizontal: layout.margin,
    paddingBottom: layout.margin,
    transform: [{ scale: layout.zoom }],
  };

  const sessionId = useLive((live) => live.sessionId);
  useEffect(() => screen.setState(screen.getInitialState()), [screen, sessionId]);

  return (
    <InstructorAccess>
      <ScreenStoreContext value={screen}>
        <LayoutContext value={layout}>
          <MotionProvider>
            <View style={styles.room}>
              <TouchSurface role="main" style={[styles.surface, safeArea]}>
                <TopBar />
                <Guided>
                  <Device />
                </Guided>
              </TouchSurface>
            </View>
            <BedsideSheets />
            {isPractising && <PracticeSheets />}
          </MotionProvider>
        </LayoutContext>
      </ScreenStoreContext>
    </InstructorAccess>
  );
}

/** On a phone, or on a key lower than this, the label reaches the corner that the hand covers. */
const KEY_HEIGHT_FOR_HAND = 48;

function Guided({ children }: { children: ReactNode }): ReactElement {
  const { isPhone, softKeys } = useLayout();
  const withHand = !isPhone && softKeys.height >= KEY_HEIGHT_FOR_HAND;
  const id = usePracticeView((view) => view.pointsAt);
  const pointing = useMemo(() => (id === null ? null : { id, withHand }), [id, withHand]);
  return <PointerContext value={pointing}>{children}</PointerContext>;
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden', userSelect: 'none', backgroundColor: colors.room },
  surface: { position: 'absolute', transformOrigin: 'top left' },
});
