import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyles } from '../styles/createStyles';

const TARGET_SIZE = 44;
const THUMB_SIZE = 26;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Thumb({ label, value, min, max, offset, stepWidth, onChange }) {
  const styles = useStyles();
  const [startValue, setStartValue] = useState(value);

  function changeValue(exactValue) {
    const nextValue = Math.min(max, Math.max(min, Math.round(exactValue)));
    if (nextValue !== value) onChange(nextValue);
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    // With a threshold, a fast drag is claimed by the enclosing sheet or scroll view.
    .minDistance(0)
    .onBegin(() => setStartValue(value))
    .onUpdate(event => changeValue(startValue + event.translationX / stepWidth));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        // Overlapping thumbs: the one that cannot move yields to the other.
        style={[styles.target, { left: offset, zIndex: min < max ? 1 : 0 }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

/** Selects an integer range `[low, high]` within `min` and `max`. The labels name the two thumbs. */
export function RangeSlider({ range: [low, high], min, max, lowLabel, highLabel, onChange }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const stepWidth = Math.max(1, width - TARGET_SIZE) / (max - min);
  const getOffset = value => (value - min) * stepWidth;

  return (
    <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.track}>
        <View
          style={[styles.selection, { left: getOffset(low), width: (high - low) * stepWidth }]}
        />
      </View>
      <Thumb
        label={lowLabel}
        value={low}
        min={min}
        max={high}
        offset={getOffset(low)}
        stepWidth={stepWidth}
        onChange={value => onChange([value, high])}
      />
      <Thumb
        label={highLabel}
        value={high}
        min={low}
        max={max}
        offset={getOffset(high)}
        stepWidth={stepWidth}
        onChange={value => onChange([low, value])}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { height: TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: TARGET_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  selection: { height: TRACK_HEIGHT, backgroundColor: colors.primary },
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
