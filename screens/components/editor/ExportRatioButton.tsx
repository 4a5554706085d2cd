import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  SPACING,
  type Theme,
} from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { EXPORT_RATIOS, type ExportRatio } from '../../../types/preferences';

interface ExportRatioButtonProps {
  ratio: ExportRatio;
  onChange: (ratio: ExportRatio) => void;
}

/** Names the shape of the preview, and steps through the export ratios. */
export const ExportRatioButton = ({ ratio, onChange }: ExportRatioButtonProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const nextRatio = EXPORT_RATIOS[EXPORT_RATIOS.indexOf(ratio) + 1] ?? EXPORT_RATIOS[0];
  return (
    <Touchable
      aria-label={t('editor.exportRatio', { ratio })}
      haptic="light"
      onPress={() => onChange(nextRatio)}
      style={styles.button}
    >
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {ratio}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      left: SPACING.sm,
      bottom: SPACING.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MIN_TOUCH_TARGET / 2,
      backgroundColor: colors.card,
    },
  });
