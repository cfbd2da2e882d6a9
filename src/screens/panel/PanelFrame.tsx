import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, radius, shadow, space } from '@/components/theme';
import { keyProps } from '@/components/ui/keyProps';

interface PanelFrameProps {
  title: string;
  /** Called by Escape and by Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A plain overlay and not a native modal, behind which notices would hide. */
export function PanelFrame({ title, onClose, children }: PanelFrameProps): ReactElement {
  const sheet = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS === 'web') return sheet.current?.focus();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <SafeAreaView style={styles.stage}>
        <View
          ref={sheet}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          {...keyProps({ Escape: onClose })}
          testID="instructor-panel"
          style={styles.sheet}
        >
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', padding: space.sm },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: 1350,
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderRadius: radius.lg,
    boxShadow: shadow.raised,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
