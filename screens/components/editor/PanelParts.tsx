import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { SliderProps } from '../../../components/Slider';
import { COMPACT_FONT_SCALE, SPACING } from '../../../constants/theme';
import type { Editor } from '../../../hooks/editor/useEditor';
import type { LiveScene } from '../../../hooks/editor/useLiveScene';
import type { Tone } from '../../../types/edit';
import { adjustRecipe } from '../../../utils/edit';

export interface PanelProps {
  editor: Editor;
  liveScene: LiveScene;
}

/** Slider props that preview one adjustment during a drag and commit it at the end. */
export function bindSlider(
  { editor, liveScene: { previewAdjustments } }: PanelProps,
  key: keyof Tone | 'rotationDeg' | 'padding',
): Pick<SliderProps, 'value' | 'onDrag' | 'onChangeEnd'> {
  return {
    value: editor.recipe.adjustments[key],
    onDrag: (value) => {
      'worklet';
      previewAdjustments({ [key]: value });
    },
    onChangeEnd: (value) => editor.editRecipe((recipe) => adjustRecipe(recipe, { [key]: value })),
  };
}

export const PanelRow = ({ style, ...viewProps }: ViewProps) => (
  <View {...viewProps} style={[styles.row, style]} />
);

export const PanelHint = ({ text }: { text: string }) => (
  <AppText
    variant="caption"
    color="textSecondary"
    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    isCentered
  >
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
