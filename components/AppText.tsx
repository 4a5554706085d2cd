import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorToken;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const variantStyles = StyleSheet.create({
  title: { fontSize: 24, fontWeight: '700' },
  header: { fontSize: 20, fontWeight: '700' },
  section: { fontSize: 18, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, fontWeight: '600' },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
