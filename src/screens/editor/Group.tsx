import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '@/components/theme';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { editorMessages } from '@/services/i18n/messages/editor';

import { useUndoable } from './undo';

interface GroupProps {
  title: string;
  /** A `card` stands on the page. An `inset` lies inside one. */
  look?: 'card' | 'inset';
  onRemove?: () => void;
  children: ReactNode;
}

export function RemoveButton(props: { name: string; onRemove: () => void }): ReactElement {
  const { name, onRemove } = props;
  const t = useTranslator(editorMessages);
  const undoably = useUndoable();
  return (
    <IconButton
      icon={Trash}
      label={t('remove', { name })}
      onPress={() => undoably(t('removed', { name }), onRemove)}
    />
  );
}

/** The fields of one thing, under its name. Removing it can be undone. */
export function Group({ title, look = 'inset', onRemove, children }: GroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={[styles.group, styles[look]]}>
      <View style={styles.header}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {onRemove && <RemoveButton name={title} onRemove={onRemove} />}
      </View>
      <View style={styles.fields}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderColor: colors.line, borderWidth: 1 },
  card: {
    padding: space.lg,
    paddingTop: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
  },
  inset: {
    padding: space.md,
    paddingTop: 0,
    backgroundColor: colors.body,
    borderRadius: radius.md,
  },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
  },
  title: { flex: 1 },
  fields: { gap: space.md },
});
