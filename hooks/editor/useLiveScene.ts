import { useCallback, useEffect } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { StrokeDrag } from '../../imaging/editorDrag';
import type { EditorScene, EditorView } from '../../imaging/editorScene';
import { INITIAL_VIEWPORT } from '../../imaging/viewport';
import type { Adjustments, Recipe } from '../../types/edit';
import type { Size } from '../../types/geometry';
import type { ExportSettings } from '../../types/preferences';
import { EXPORT_ASPECT_RATIOS } from '../../utils/exportSettings';
import { useLiveMask } from './useLiveMask';

export type LiveScene = ReturnType<typeof useLiveScene>;

/**
 * Mirrors `recipe` in shared values. Gestures change them on the UI runtime without a React
 * render, and commit to the recipe when they end.
 */
export function useLiveScene(
  { width, height }: Size,
  recipe: Recipe,
  view: EditorView,
  { ratio, fitMode }: ExportSettings,
) {
  const frameRatio = EXPORT_ASPECT_RATIOS[ratio];
  const { mask, pendingStrokes } = useLiveMask({ width, height }, recipe);
  const adjustments = useSharedValue(recipe.adjustments);
  const canvasSize = useSharedValue<Size>({ width: 0, height: 0 });
  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const strokeDrag = useSharedValue<StrokeDrag | null>(null);

  useEffect(() => adjustments.set(recipe.adjustments), [adjustments, recipe.adjustments]);
  useEffect(() => viewport.set(INITIAL_VIEWPORT), [view, viewport]);

  const scene = useDerivedValue<EditorScene>(() => ({
    photoSize: { width, height },
    adjustments: adjustments.get(),
    isCutout: mask.get() !== null && adjustments.get().background.type === 'color',
    outline: mask.get()?.outline ?? [],
    view,
    canvasSize: canvasSize.get(),
    viewport: viewport.get(),
    frameRatio,
    fitMode,
  }));

  const previewAdjustments = useCallback(
    (patch: Partial<Adjustments>) => {
      'worklet';
      adjustments.set({ ...adjustments.get(), ...patch });
    },
    [adjustments],
  );

  return {
    scene,
    adjustments,
    previewAdjustments,
    mask,
    pendingStrokes,
    strokeDrag,
    canvasSize,
    viewport,
  };
}
