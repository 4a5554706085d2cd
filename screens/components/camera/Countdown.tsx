import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const DISC_SIZE = 120;

interface CountdownProps {
  remainingSeconds: number;
  onCancel: () => void;
}

export const Countdown = ({ remainingSeconds, onCancel }: CountdownProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(String(remainingSeconds));
  return (
    <View style={styles.countdown}>
      <View style={styles.disc}>
        <AppText
          role="timer"
          variant="title"
          color="onPhoto"
          allowFontScaling={false}
          style={styles.number}
        >
          {remainingSeconds}
        </AppText>
      </View>
      <Button variant="secondary" label={t('camera.timer.cancel')} onPress={onCancel} isCompact />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    countdown: { position: 'absolute', alignItems: 'center', gap: SPACING.lg },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: DISC_SIZE / 2,
      backgroundColor: colors.photoScrim,
    },
    number: { fontSize: 64 },
  });
