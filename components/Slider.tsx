import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  /** A worklet, called on the UI runtime for each value during a drag. */
  onDrag?: (value: number) => void;
  onChangeEnd: (value: number) => void;
  /** Replaces the filled track with a gradient. */
  trackColors?: readonly [string, string, ...string[]];
}

function roundToStep(value: number, step: number): number {
  'worklet';
  return Number((Math.round(value / step) * step).toFixed(6));
}

/** A drag re-renders only the slider; `onChangeEnd` receives the final value. */
export const Slider = ({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onDrag,
  onChangeEnd,
  trackColors,
}: SliderProps) => {
  const styles = useThemedStyles(createStyles);
  const [travel, setTravel] = useState(0);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const thumbValue = useSharedValue(value);
  const pointsPerUnit = travel / (maximum - minimum);
  const originOffset = (clamp(0, minimum, maximum) - minimum) * pointsPerUnit;

  useEffect(() => thumbValue.set(value), [thumbValue, value]);

  const gesture = useMemo(() => {
    const getValueAt = (x: number) => {
      'worklet';
      const exactValue = minimum + (x - THUMB_SIZE / 2) / pointsPerUnit;
      return clamp(roundToStep(exactValue, step), minimum, maximum);
    };
    const finishDrag = (finalValue: number) => {
      setDraggedValue(null);
      onChangeEnd(finalValue);
    };
    const pan = Gesture.Pan()
      .activeOffsetX([-3, 3])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => {
        'worklet';
        const nextValue = getValueAt(x);
        if (nextValue !== thumbValue.get()) {
          thumbValue.set(nextValue);
          onDrag?.(nextValue);
          scheduleOnRN(setDraggedValue, nextValue);
        }
      })
      .onEnd(() => {
        'worklet';
        scheduleOnRN(finishDrag, thumbValue.get());
      });
    const tap = Gesture.Tap().onStart(({ x }) => {
      'worklet';
      const tappedValue = getValueAt(x);
      const isNearZero = minimum <= 0 && Math.abs(tappedValue) * pointsPerUnit < THUMB_SIZE / 2;
      scheduleOnRN(onChangeEnd, isNearZero ? 0 : tappedValue);
    });
    return Gesture.Race(pan, tap);
  }, [maximum, minimum, onChangeEnd, onDrag, pointsPerUnit, step, thumbValue]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbValue.get() - minimum) * pointsPerUnit }],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const offset = (thumbValue.get() - minimum) * pointsPerUnit;
    return { left: Math.min(offset, originOffset), width: Math.abs(offset - originOffset) };
  });

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onChangeEnd(clamp(roundToStep(value + change, step), minimum, maximum));
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS maps no accessibility trait to role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        // The native accessibility range takes integers only, so it is given in steps.
        aria-valuemin={Math.round(minimum / step)}
        aria-valuemax={Math.round(maximum / step)}
        aria-valuenow={Math.round(value / step)}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View aria-hidden style={styles.labels}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatValue(draggedValue ?? value)}
          </AppText>
        </View>
        <View style={styles.trackRow}>
          {minimum < 0 && <View style={[styles.zeroMark, { left: originOffset }]} />}
          <View style={styles.track}>
            {trackColors ? (
              <LinearGradient
                colors={trackColors}
                start={[0, 0.5]}
                end={[1, 0.5]}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Animated.View style={[styles.fill, fillStyle]} />
            )}
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    slider: { minHeight: MIN_TOUCH_TARGET },
    labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    trackRow: { height: 32, justifyContent: 'center' },
    track: {
      height: TRACK_HEIGHT,
      marginHorizontal: THUMB_SIZE / 2,
      borderRadius: TRACK_HEIGHT / 2,
      overflow: 'hidden',
      backgroundColor: colors.inputBorder,
    },
    fill: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.primary },
    zeroMark: {
      position: 'absolute',
      width: 2,
      height: 16,
      marginLeft: THUMB_SIZE / 2 - 1,
      backgroundColor: colors.inputBorder,
    },
    thumb: {
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: THUMB_SIZE / 2,
      backgroundColor: colors.onPhoto,
      boxShadow: shadows.medium,
    },
  });
