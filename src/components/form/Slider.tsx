import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { add, roundHalfUp } from '@/utils/ratio';

import { colors, TOUCH_TARGET } from '../theme';
import { keyProps } from '../ui/keyProps';
import { Field, type FieldProps } from './Field';

interface SliderProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as `80%`, for a screen reader. */
  valueText?: string;
  /** Called while the thumb moves. */
  onChange?: (value: number) => void;
  /** Called when the thumb is let go, and after each key. */
  onCommit?: (value: number) => void;
}

export function Slider({
  value,
  min,
  max,
  step = 1,
  valueText,
  onChange,
  onCommit,
  ...field
}: SliderProps): ReactElement {
  const moveBy = (distance: number) => (): void => {
    const next = Math.min(max, Math.max(min, roundHalfUp(add(value, distance), 6)));
    onChange?.(next);
    onCommit?.(next);
  };
  const keys = keyProps({
    ArrowLeft: moveBy(-step),
    ArrowDown: moveBy(-step),
    ArrowRight: moveBy(step),
    ArrowUp: moveBy(step),
    Home: moveBy(min - max),
    End: moveBy(max - min),
  });

  return (
    <Field {...field}>
      <NativeSlider
        accessibilityLabel={field.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        {...(!field.disabled && { ...keys, tabIndex: 0 })}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={field.disabled}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onCommit}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.control}
        thumbTintColor={colors.brand}
        testID={field.testID}
        style={styles.slider}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
