import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Slider } from '../../../components/Slider';
import { bindSlider, type PanelProps } from './PanelParts';

/** The track colours depict each slider's effect, so they do not follow the theme. */
const TONE_SLIDERS = [
  { key: 'exposure', trackColors: ['#000000', '#FFFFFF'] },
  { key: 'contrast', trackColors: ['#666666', '#FFFFFF'] },
  { key: 'warmth', trackColors: ['#4DA3FF', '#E6E6E6', '#FFA53D'] },
] as const;

function formatToneValue(value: number): string {
  return `${value > 0 ? '+' : ''}${Math.round(value * 100)}`;
}

export const TonePanel = (props: PanelProps) => {
  const { t } = useTranslation();
  return (
    <View>
      {TONE_SLIDERS.map(({ key, trackColors }) => (
        <Slider
          key={key}
          {...bindSlider(props, key)}
          label={t(`editor.tone.${key}`)}
          minimum={-1}
          maximum={1}
          step={0.02}
          formatValue={formatToneValue}
          trackColors={trackColors}
        />
      ))}
    </View>
  );
};
