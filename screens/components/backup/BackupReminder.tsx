import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useBackupHistory } from '../../../hooks/useBackupHistory';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

export const BackupReminder = () => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useRootNavigation();
  const { isReminderDue, changedItemCount, dismissReminder } = useBackupHistory();

  if (!isReminderDue) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.message}>
        {t('backup.reminder.message', { count: changedItemCount })}
      </AppText>
      <Button
        variant="plain"
        label={t('backup.reminder.action')}
        onPress={() => navigation.navigate('Backup')}
        isCompact
      />
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={t('backup.reminder.dismiss')}
        onPress={dismissReminder}
      />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.primaryTint,
    },
    message: { flex: 1, paddingVertical: SPACING.xs },
  });
