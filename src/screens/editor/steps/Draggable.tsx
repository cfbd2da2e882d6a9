import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, shadow, TOUCH_TARGET } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { useMotionLibraries } from '@/screens/root/deferred';

import { shiftOf, type RowDrag } from './rowDrag';

interface RowProps {
  index: number;
  drag: RowDrag;
}

/** A row's number, by which it is dragged. The move buttons do the same without a drag. */
export const DragHandle = memo(function DragHandle({ index, drag }: RowProps): ReactElement | null {
  const libraries = useMotionLibraries();
  const pan = useMemo(
    () =>
      libraries?.Gesture.Pan()
        .runOnJS(true)
        // Sooner than the page's own scrolling, which would otherwise take the touch.
        .minDistance(1)
        .onStart(({ absoluteY, translationY }) => drag.pickUp(index, absoluteY - translationY))
        .onUpdate(({ absoluteY }) => drag.moveTo(absoluteY))
        .onEnd((_event, finished) => drag.letGo(finished)),
    [libraries, drag, index],
  );
  if (!libraries || !pan) return null;
  return (
    <libraries.GestureDetector gesture={pan}>
      <View style={styles.handle} collapsable={false} aria-hidden testID={`drag-step-${index + 1}`}>
        <GripVertical size={18} color={colors.quietInk} />
        <Text variant="label">{index + 1}</Text>
      </View>
    </libraries.GestureDetector>
  );
});

interface DraggableRowProps extends RowProps {
  onHeight: (height: number) => void;
  children: ReactNode;
}

export function DraggableRow(props: DraggableRowProps): ReactElement {
  const { index, drag, onHeight, children } = props;
  const translateY = useStore(drag.store, (state) => shiftOf(state.drag, index));
  const isHeld = useStore(drag.store, (state) => state.drag?.from === index);
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[
        styles.row,
        isHeld && styles.held,
        translateY !== 0 && { transform: [{ translateY }] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    cursor: 'pointer',
  },
  row: { width: '100%' },
  held: { zIndex: 1, opacity: 0.92, boxShadow: shadow.raised },
});
