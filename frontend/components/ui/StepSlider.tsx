import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { MIN_TOUCH_SIZE } from './theme';
import { useTheme } from './useTheme';

interface StepSliderProps {
  label: string;
  value: number;
  /** What a screen reader announces as the value. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** The buttons move to the next multiple of this. */
  buttonStep?: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
}

/** Removes the error of native 32-bit floats, so that 0.1 steps stay exact in stored values. */
function roundToThousandths(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** A slider between two buttons that make the same change in steps. */
export function StepSlider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  buttonStep = step,
  decreaseLabel,
  increaseLabel,
  onChange,
}: StepSliderProps): ReactElement {
  const { colors } = useTheme();
  const stepIndex = roundToThousandths(value / buttonStep);
  const setValue = (nextValue: number): void =>
    onChange(Math.min(max, Math.max(min, roundToThousandths(nextValue))));
  return (
    <Row>
      <IconButton
        icon="remove"
        variant="neutral"
        label={decreaseLabel}
        isDisabled={value <= min}
        onPress={() => setValue((Math.ceil(stepIndex) - 1) * buttonStep)}
      />
      <View style={styles.track}>
        <Slider
          // Only `View` translates aria props on a phone; the native slider reads the accessibility props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={setValue}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
      <IconButton
        icon="add"
        variant="neutral"
        label={increaseLabel}
        isDisabled={value >= max}
        onPress={() => setValue((Math.floor(stepIndex) + 1) * buttonStep)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 }, slider: { height: MIN_TOUCH_SIZE } });
