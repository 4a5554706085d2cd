import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../../components/Icon';
import { Slider } from '../../../components/Slider';
import { ToolButton } from '../../../components/ToolButton';
import { createCrop, createRatioCrop } from '../../../imaging/crop';
import { getEditableCropWindow } from '../../../imaging/editorScene';
import { type Crop, MAX_ROTATION_DEG } from '../../../types/edit';
import { EXPORT_RATIOS, type ExportRatio } from '../../../types/preferences';
import { addQuarterTurn, adjustRecipe, isCutoutVisible } from '../../../utils/edit';
import { EXPORT_ASPECT_RATIOS } from '../../../utils/exportSettings';
import { bindSlider, PanelHint, type PanelProps, PanelRow } from './PanelParts';

const RATIO_ICONS: Record<ExportRatio, IconName> = {
  '1:1': 'crop-square',
  '4:5': 'crop-portrait',
  '3:4': 'crop-portrait',
};

export const CropPanel = (props: PanelProps) => {
  const { t } = useTranslation();
  const { recipe, editRecipe } = props.editor;
  const { crop } = recipe.adjustments;
  const isCutout = isCutoutVisible(recipe);

  const setCrop = (nextCrop: Crop | null) =>
    editRecipe((current) => adjustRecipe(current, { crop: nextCrop }));
  const selectRatio = (ratio: number | null) => {
    const scene = props.liveScene.scene.get();
    const cropWindow = getEditableCropWindow(scene);
    setCrop(
      ratio ? createRatioCrop(scene, cropWindow, ratio) : createCrop(scene, cropWindow, null),
    );
  };

  return (
    <>
      <PanelRow>
        <PanelRow role="radiogroup" aria-label={t('editor.crop.shape')} style={styles.shapes}>
          <ToolButton
            role="radio"
            icon={isCutout ? 'image-filter-center-focus' : 'image-outline'}
            label={t(isCutout ? 'editor.crop.auto' : 'editor.crop.full')}
            isSelected={crop === null}
            onPress={() => setCrop(null)}
          />
          <ToolButton
            role="radio"
            icon="crop-free"
            label={t('editor.crop.free')}
            isSelected={crop?.ratio === null}
            onPress={() => selectRatio(null)}
          />
          {EXPORT_RATIOS.map((ratio) => (
            <ToolButton
              key={ratio}
              role="radio"
              icon={RATIO_ICONS[ratio]}
              label={ratio}
              isSelected={crop?.ratio === EXPORT_ASPECT_RATIOS[ratio]}
              onPress={() => selectRatio(EXPORT_ASPECT_RATIOS[ratio])}
            />
          ))}
        </PanelRow>
        <ToolButton
          icon="rotate-right"
          label={t('editor.crop.rotate')}
          onPress={() => editRecipe(addQuarterTurn)}
        />
      </PanelRow>
      <Slider
        {...bindSlider(props, 'rotationDeg')}
        label={t('editor.crop.straighten')}
        minimum={-MAX_ROTATION_DEG}
        maximum={MAX_ROTATION_DEG}
        step={0.5}
        formatValue={(value) => t('editor.degrees', { value })}
      />
      <PanelHint text={t(isCutout && !crop ? 'editor.crop.autoHint' : 'editor.crop.hint')} />
    </>
  );
};

const styles = StyleSheet.create({
  shapes: { flexGrow: 5 },
});
