import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';

import { colors, radius, shadow, space } from '../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MODAL_PROPS } from './modalProps';

/** Below this width a dialog sits at the bottom, within reach of a thumb. */
const PHONE_WIDTH = 520;

export interface DialogProps {
  title: string;
  /** Called by the close button, a tap outside, Escape and Android's Back. */
  onClose: () => void;
  maxWidth?: number;
  /** Keeps its height whatever it holds, for a list that is being searched. */
  tall?: boolean;
  children: ReactNode;
  testID?: string;
}

/** The modal frame of every sheet and question. It is open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  maxWidth = 480,
  tall = false,
  children,
  testID,
}: DialogProps): ReactElement {
  const t = useTranslator(commonMessages);
  const insets = useSafeAreaInsets();
  const isPhone = useWindowDimensions().width < PHONE_WIDTH;
  const safeArea = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <Modal {...MODAL_PROPS} aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, safeArea, isPhone && styles.low]}>
          <View style={[styles.panel, { maxWidth }, tall && styles.tall]} testID={testID}>
            <View style={styles.header}>
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            {children}
          </View>
          <Outside onTap={onClose} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A tap must also begin here: a browser sends a click when the long press that opened a dialog ends. */
function Outside({ onTap }: { onTap: () => void }): ReactElement {
  const began = useRef(false);
  const begin = (): void => {
    began.current = true;
  };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPointerDown={begin}
      onPressIn={begin}
      onPress={() => began.current && onTap()}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.sm },
  low: { justifyContent: 'flex-end' },
  panel: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    boxShadow: shadow.raised,
  },
  tall: { height: 680 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
});
