import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Slider } from '../../../components/Slider';
import { ToolButton } from '../../../components/ToolButton';
import { type Brush, BRUSH_DIAMETERS } from '../../../hooks/editor/useBrush';
import type { Editor } from '../../../hooks/editor/useEditor';
import { hasRecipeMask } from '../../../utils/edit';
import { PanelHint, PanelRow } from './PanelParts';

const BRUSHES = [
  { mode: 'keep', icon: 'brush' },
  { mode: 'remove', icon: 'eraser' },
] as const;

interface CutoutPanelProps {
  editor: Editor;
  brush: Brush;
}

export const CutoutPanel = ({ editor, brush }: CutoutPanelProps) => {
  const { t } = useTranslation();
  const { liveDiameter } = brush;
  const hintName = brush.mode ?? (hasRecipeMask(editor.recipe) ? 'refine' : 'start');

  const previewDiameter = (diameter: number) => {
    'worklet';
    liveDiameter.set(diameter);
  };

  return (
    <>
      <PanelRow>
        <Button
          icon="auto-fix"
          label={t('editor.cutout.auto')}
          onPress={() => editor.runAutoCutout(() => brush.setMode(null))}
          style={styles.autoButton}
        />
        {BRUSHES.map(({ mode, icon }) => (
          <ToolButton
            key={mode}
            role="checkbox"
            icon={icon}
            label={t(`editor.cutout.${mode}`)}
            isSelected={brush.mode === mode}
            onPress={() => brush.setMode(brush.mode === mode ? null : mode)}
          />
        ))}
      </PanelRow>
      <Slider
        label={t('editor.cutout.brushSize')}
        value={brush.diameter}
        minimum={BRUSH_DIAMETERS.minimum}
        maximum={BRUSH_DIAMETERS.maximum}
        step={2}
        formatValue={String}
        onDrag={previewDiameter}
        onChangeEnd={brush.setDiameter}
      />
      <PanelHint text={t(`editor.cutout.hints.${hintName}`)} />
    </>
  );
};

const styles = StyleSheet.create({
  autoButton: { flexShrink: 1 },
});
