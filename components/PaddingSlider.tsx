import { useTranslation } from 'react-i18next';

import { MAX_PADDING } from '../types/edit';
import { Slider, type SliderProps } from './Slider';

export const PaddingSlider = (props: Pick<SliderProps, 'value' | 'onDrag' | 'onChangeEnd'>) => {
  const { t } = useTranslation();
  return (
    <Slider
      {...props}
      label={t('editor.background.padding')}
      minimum={0}
      maximum={MAX_PADDING}
      step={0.01}
      formatValue={(padding) => t('common.percentage', { value: Math.round(padding * 100) })}
    />
  );
};
