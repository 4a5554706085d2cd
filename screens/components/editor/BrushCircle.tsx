import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  ReduceMotion,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { BRUSH_DIAMETERS } from '../../../hooks/editor/useBrush';
import type { LiveScene } from '../../../hooks/editor/useLiveScene';
import { createRect, getCenter } from '../../../imaging/rects';

const SIZE_PREVIEW_DURATION_MS = 900;

interface BrushCircleProps {
  liveScene: LiveScene;
  diameter: SharedValue<number>;
}

/** Follows the finger during a stroke, and shows briefly in the centre when the size changes. */
export const BrushCircle = ({ liveScene, diameter }: BrushCircleProps) => {
  const styles = useThemedStyles(createStyles);
  const { strokeDrag, canvasSize } = liveScene;
  const previewOpacity = useSharedValue(0);

  useAnimatedReaction(
    () => diameter.get(),
    () => {
      previewOpacity.set(1);
      previewOpacity.set(withDelay(SIZE_PREVIEW_DURATION_MS, withTiming(0), ReduceMotion.Never));
    },
  );

  const sizeStyle = useAnimatedStyle(() => ({ width: diameter.get(), height: diameter.get() }));
  const positionStyle = useAnimatedStyle(() => {
    const drag = strokeDrag.get();
    const { x, y } = drag?.lastPoint ?? getCenter(createRect(canvasSize.get()));
    const radius = diameter.get() / 2;
    return {
      opacity: drag ? 1 : previewOpacity.get(),
      transform: [{ translateX: x - radius }, { translateY: y - radius }],
    };
  });

  return <Animated.View testID="brush-circle" style={[styles.circle, sizeStyle, positionStyle]} />;
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      position: 'absolute',
      top: 0,
      left: 0,
      borderWidth: 1.5,
      borderColor: colors.onPhoto,
      borderRadius: BRUSH_DIAMETERS.maximum / 2,
      boxShadow: `0px 0px 0px 1px ${colors.photoScrim}`,
      pointerEvents: 'none',
    },
  });
