import { Canvas, Picture, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import type { Brush } from '../../../hooks/editor/useBrush';
import { useCanvasGestures } from '../../../hooks/editor/useCanvasGestures';
import type { Editor } from '../../../hooks/editor/useEditor';
import { useFramePicture } from '../../../hooks/editor/useFramePicture';
import type { LiveScene } from '../../../hooks/editor/useLiveScene';
import { BrushCircle } from './BrushCircle';

const WHEEL_DELTA_PER_DOUBLING = 300;

/** Memoised because each render of Skia's `Canvas` rebuilds its drawing commands. */
const PictureCanvas = memo(function PictureCanvas(props: { picture: SharedValue<SkPicture> }) {
  // Exports are sRGB, and the tone matrix gives other colours in the default Display P3.
  return (
    <Canvas colorSpace="srgb" style={styles.picture}>
      <Picture picture={props.picture} />
    </Canvas>
  );
});

interface EditorCanvasProps {
  image: SkImage;
  liveScene: LiveScene;
  brush: Brush;
  canCompare: boolean;
  onEdit: Editor['editRecipe'];
}

export const EditorCanvas = ({
  image,
  liveScene,
  brush,
  canCompare,
  onEdit,
}: EditorCanvasProps) => {
  const { t } = useTranslation();
  const [isMeasured, setIsMeasured] = useState(false);
  const isComparing = useSharedValue(false);
  const picture = useFramePicture(image, liveScene, isComparing);
  const { gesture, zoomCanvas } = useCanvasGestures(liveScene, brush, onEdit);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    liveScene.canvasSize.set({ width: layout.width, height: layout.height });
    setIsMeasured(true);
  };
  // React Native's types have no wheel event.
  const wheelProps = {
    onWheel: ({ nativeEvent: { deltaY, offsetX, offsetY } }: { nativeEvent: WheelEvent }) => {
      const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
      scheduleOnUI(zoomCanvas, factor, { x: offsetX, y: offsetY });
    },
  };
  const stopComparing = () => isComparing.set(false);

  return (
    <View style={styles.area}>
      <GestureDetector gesture={gesture}>
        <View
          {...wheelProps}
          accessible
          role="img"
          aria-label={t('editor.canvas')}
          onLayout={handleLayout}
          style={styles.area}
        >
          {isMeasured && <PictureCanvas picture={picture} />}
          {brush.mode && <BrushCircle liveScene={liveScene} diameter={brush.liveDiameter} />}
        </View>
      </GestureDetector>
      {canCompare && (
        <IconButton
          icon="compare"
          label={t('editor.compare')}
          color="onPhoto"
          fill="card"
          onPressIn={() => isComparing.set(true)}
          onPressOut={stopComparing}
          onPress={stopComparing}
          style={styles.compareButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  compareButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
