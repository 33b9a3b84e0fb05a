import { useRef } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../../ui/theme';

const THUMB_SIZE = sizes.iconLarge + spacing.xs;

const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderThumbProps {
  label: string;
  valueText: string;
  /** `value`, `min` and `max` count steps from the start of the track. */
  value: number;
  min: number;
  max: number;
  /** In points. */
  stepWidth: number;
  onChange: (value: number) => void;
}

export function SliderThumb(props: SliderThumbProps) {
  const { value, min, max, stepWidth, onChange } = props;
  const styles = useStyles();
  const offset = value * stepWidth;
  const trackPageXRef = useRef(0);

  function moveThumb(targetValue: number) {
    const newValue = Math.max(min, Math.min(max, Math.round(targetValue)));
    if (newValue !== value) onChange(newValue);
  }

  function startDrag({ nativeEvent: { pageX } }: GestureResponderEvent) {
    trackPageXRef.current = pageX - offset;
    // On Android, true stops the enclosing scroll view from intercepting the drag.
    return true;
  }

  function continueDrag({ nativeEvent: { pageX } }: GestureResponderEvent) {
    moveThumb((pageX - trackPageXRef.current) / stepWidth);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    moveThumb(nativeEvent.actionName === 'increment' ? value + 1 : value - 1);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={props.label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={props.valueText}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={[styles.target, { left: offset }]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
