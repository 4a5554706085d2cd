import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import ColorPicker, { type ColorFormatsObject, HueSlider, Panel1 } from 'reanimated-color-picker';

import { LIGHT_GREY_BACKDROP_HEX, WHITE_BACKDROP_HEX } from '../constants/backdrops';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { ToolButton } from './ToolButton';

const PRESETS = [
  { name: 'white', hex: WHITE_BACKDROP_HEX },
  { name: 'lightGrey', hex: LIGHT_GREY_BACKDROP_HEX },
] as const;
const INITIAL_CUSTOM_HEX = '#F2DFC2';
const SWATCH_SIZE = 24;
const CUSTOM_PICKER_HEIGHT = 104;

interface BackdropPickerProps {
  /** Undefined while the original background is selected. */
  hex: string | undefined;
  onChange: (hex: string) => void;
  /** A worklet, called on the UI runtime for each colour during a drag. */
  onDrag?: (hex: string) => void;
  /** Adds the Original choice. */
  onSelectOriginal?: () => void;
}

export const BackdropPicker = ({
  hex,
  onChange,
  onDrag,
  onSelectOriginal,
}: BackdropPickerProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCustom = hex !== undefined && PRESETS.every((preset) => preset.hex !== hex);
  const [lastCustomHex, setLastCustomHex] = useState(INITIAL_CUSTOM_HEX);
  if (isCustom && hex !== lastCustomHex) {
    setLastCustomHex(hex);
  }

  const handleColorDrag = (color: ColorFormatsObject) => {
    'worklet';
    onDrag?.(color.hex);
  };
  const handleColorComplete = (color: ColorFormatsObject) => {
    'worklet';
    scheduleOnRN(onChange, color.hex.toUpperCase());
  };

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('editor.modes.background')} style={styles.choices}>
        {onSelectOriginal && (
          <ToolButton
            role="radio"
            icon="image-outline"
            label={t('editor.background.original')}
            isSelected={hex === undefined}
            onPress={onSelectOriginal}
          />
        )}
        {PRESETS.map((preset) => (
          <ToolButton
            key={preset.name}
            role="radio"
            label={t(`editor.background.${preset.name}`)}
            isSelected={hex === preset.hex}
            onPress={() => onChange(preset.hex)}
            icon={<View style={[styles.swatch, { backgroundColor: preset.hex }]} />}
          />
        ))}
        <ToolButton
          role="radio"
          icon="palette-outline"
          label={t('editor.background.custom')}
          isSelected={isCustom}
          onPress={() => onChange(lastCustomHex)}
        />
      </View>
      {isCustom && (
        <ColorPicker
          value={hex}
          boundedThumb
          thumbSize={26}
          sliderThickness={MIN_TOUCH_TARGET}
          onChange={handleColorDrag}
          onComplete={handleColorComplete}
          style={styles.customPicker}
        >
          <Panel1 accessibilityLabel={t('editor.background.shade')} style={styles.shadePanel} />
          <HueSlider vertical accessibilityLabel={t('editor.background.hue')} style={styles.hue} />
        </ColorPicker>
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: { gap: SPACING.sm },
    choices: { flexDirection: 'row', gap: SPACING.xs },
    swatch: {
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: SWATCH_SIZE / 2,
    },
    customPicker: { flexDirection: 'row', gap: SPACING.sm },
    shadePanel: { flex: 1, height: CUSTOM_PICKER_HEIGHT, borderRadius: RADIUS.input },
    hue: { height: CUSTOM_PICKER_HEIGHT, borderRadius: RADIUS.input },
  });
