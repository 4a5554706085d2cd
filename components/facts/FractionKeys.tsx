import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const FRACTION_KEYS = [
  { name: 'quarter', character: '¼' },
  { name: 'half', character: '½' },
  { name: 'threeQuarters', character: '¾' },
] as const;

interface FractionKeysProps {
  onPress: (fraction: string) => void;
}

export const FractionKeys = ({ onPress }: FractionKeysProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      {FRACTION_KEYS.map(({ name, character }) => (
        <Touchable
          key={name}
          aria-label={t(`facts.fractionKeys.${name}`)}
          haptic="light"
          onPress={() => onPress(character)}
          style={styles.key}
        >
          <AppText variant="header" color="primary" isCentered>
            {character}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    key: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      backgroundColor: colors.primaryTint,
    },
  });
