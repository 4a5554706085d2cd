import { StyleSheet, View } from 'react-native';

import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

const DISC_SIZE = 56;

interface IconDiscProps {
  icon: IconName;
}

export const IconDisc = ({ icon }: IconDiscProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={28} color="primary" />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: DISC_SIZE / 2,
      backgroundColor: colors.primaryTint,
    },
  });
