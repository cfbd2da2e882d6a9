import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, space } from '@/components/theme';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Fault } from '@/services/scenario/validation/fault';

/** Whether some detail is shown. A reason to see it, such as a fault, opens it and leaves it open. */
export function useDisclosed(mustShow: boolean): [boolean, (open: boolean) => void] {
  const [open, setOpen] = useState(mustShow);
  if (mustShow && !open) setOpen(true);
  return [open, setOpen];
}

interface DisclosureProps {
  title: string;
  /** What it holds, in a few words. */
  summary: string;
  faults: readonly Fault[];
  children: ReactNode;
}

/** A part of the form that most scenarios can leave closed. */
export function Disclosure({ title, summary, faults, children }: DisclosureProps): ReactElement {
  const [open, setOpen] = useDisclosed(faults.length > 0);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card flush>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="quiet" numberOfLines={2}>
            {summary}
          </Text>
        </View>
        <Chevron size={20} color={colors.quietInk} />
      </Pressable>
      {open && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -4,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1 },
  body: { gap: space.lg, padding: space.lg, borderTopColor: colors.line, borderTopWidth: 1 },
});
