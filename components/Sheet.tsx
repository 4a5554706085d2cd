import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /**
   * Called once the sheet has left the screen. Open pickers and dialogs from here: iOS drops
   * anything presented while a modal is closing.
   */
  onHidden?: () => void;
  /** Gives `children` a tall, fixed area instead of a scroll view, for a list of its own. */
  hasOwnList?: boolean;
  children: ReactNode;
}

export const Sheet = ({
  isVisible,
  title,
  onClose,
  onHidden,
  hasOwnList = false,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  // Android's Modal has no onDismiss event.
  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    return Platform.OS === 'android' && isVisible ? () => notifyHidden() : undefined;
  }, [isVisible]);

  return (
    <ModalLayer
      isVisible={isVisible}
      label={title}
      onRequestClose={onClose}
      onDismiss={onHidden}
      style={[styles.layer, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <View
        style={[styles.sheet, hasOwnList && styles.tallSheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {hasOwnList ? (
          children
        ) : (
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        )}
      </View>
    </ModalLayer>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layer: { justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderTopLeftRadius: RADIUS.pill,
      borderTopRightRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    tallSheet: { height: '85%' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: SPACING.sm,
      paddingRight: SPACING.sm,
      paddingLeft: SPACING.xl,
    },
    title: { flex: 1 },
    content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  });
