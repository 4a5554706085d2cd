import { useTranslation } from 'react-i18next';

import { BackdropPicker } from '../../../components/BackdropPicker';
import { PaddingSlider } from '../../../components/PaddingSlider';
import type { Adjustments } from '../../../types/edit';
import { adjustRecipe, hasRecipeMask } from '../../../utils/edit';
import { bindSlider, PanelHint, type PanelProps } from './PanelParts';

export const BackgroundPanel = (props: PanelProps) => {
  const { t } = useTranslation();
  const { recipe, editRecipe } = props.editor;
  const { previewAdjustments } = props.liveScene;
  const { background } = recipe.adjustments;

  const setBackground = (nextBackground: Adjustments['background']) =>
    editRecipe((current) => adjustRecipe(current, { background: nextBackground }));
  const previewColor = (hex: string) => {
    'worklet';
    previewAdjustments({ background: { type: 'color', hex } });
  };

  return (
    <>
      <BackdropPicker
        hex={background.type === 'color' ? background.hex : undefined}
        onChange={(hex) => setBackground({ type: 'color', hex })}
        onDrag={previewColor}
        onSelectOriginal={() => setBackground({ type: 'original' })}
      />
      <PaddingSlider {...bindSlider(props, 'padding')} />
      {!hasRecipeMask(recipe) && <PanelHint text={t('editor.background.needsCutout')} />}
    </>
  );
};
