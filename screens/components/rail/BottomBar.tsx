import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { LabeledIconButton } from '../../../components/LabeledIconButton';
import { SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useNewItem } from '../../../hooks/useNewItem';
import { useProGate } from '../../../hooks/useProGate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

const NEW_ITEM_BUTTON_SIZE = 56;

export const BottomBar = () => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const runWithPro = useProGate();
  const { startNewItem } = useNewItem();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View style={styles.side}>
        <LabeledIconButton
          icon="package-variant-closed"
          label={t('rail.bar.batch')}
          onPress={() => runWithPro('batchExport', () => navigation.navigate('BatchExport'))}
        />
        <LabeledIconButton
          icon="format-list-checks"
          label={t('rail.bar.templates')}
          onPress={() => runWithPro('templates', () => navigation.navigate('Templates'))}
        />
      </View>
      <IconButton
        icon="plus"
        iconSize={32}
        label={t('rail.newItem')}
        color="onPrimary"
        fill="primary"
        haptic="medium"
        onPress={startNewItem}
        style={styles.newItemButton}
      />
      <View style={styles.side}>
        <LabeledIconButton
          icon="backup-restore"
          label={t('rail.bar.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
        <LabeledIconButton
          icon="cog-outline"
          label={t('rail.bar.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
      boxShadow: shadows.upward,
    },
    side: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
    newItemButton: {
      width: NEW_ITEM_BUTTON_SIZE,
      height: NEW_ITEM_BUTTON_SIZE,
      borderRadius: NEW_ITEM_BUTTON_SIZE / 2,
      boxShadow: shadows.large,
    },
  });
