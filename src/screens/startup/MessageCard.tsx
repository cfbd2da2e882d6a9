import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DialogBody } from '@/components/overlay/DialogBody';
import { MODAL_PROPS } from '@/components/overlay/modalProps';
import { colors, radius, shadow, space } from '@/components/theme';
import type { ButtonProps } from '@/components/ui/Button';
import type { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/Text';

interface MessageProps {
  icon: Icon;
  title: string;
  children: ReactNode;
  actions?: ButtonProps[];
}

export function MessageCard({ icon: Mark, title, children, actions }: MessageProps): ReactElement {
  return (
    <SafeAreaView style={styles.ground}>
      <View style={styles.card}>
        <View style={styles.header}>
          <View style={styles.mark}>
            <Mark size={26} color={colors.surface} />
          </View>
          <View style={styles.titles}>
            <Text variant="label" tone="info">
              InfuDojo
            </Text>
            <Text variant="title">{title}</Text>
          </View>
        </View>
        <DialogBody actions={actions}>{children}</DialogBody>
      </View>
    </SafeAreaView>
  );
}

/** Over the pump. Unlike a dialog, it has no way out but its own actions. */
export function BlockingMessage(message: MessageProps): ReactElement {
  return (
    <Modal {...MODAL_PROPS} aria-label={message.title}>
      <MessageCard {...message} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    padding: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    boxShadow: shadow.raised,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  mark: { padding: space.md, borderRadius: radius.lg, backgroundColor: colors.brand },
  titles: { flex: 1 },
});
