import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { StorageBanner } from '../../../components/StorageBanner';
import {
  COMPACT_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  SPACING,
  type Theme,
} from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

interface CameraLayoutProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export const CameraLayout = ({
  title,
  subtitle,
  headerAction,
  footer,
  children,
}: CameraLayoutProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useRootNavigation();
  useAnnouncement(title);

  return (
    <SafeAreaView style={styles.layout}>
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="text"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            isCentered
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              isCentered
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <StorageBanner />
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SafeAreaView>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layout: { flex: 1, backgroundColor: colors.background },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    titles: { flex: 1 },
    headerAction: { width: MIN_TOUCH_TARGET },
    footer: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      gap: SPACING.sm,
      padding: SPACING.lg,
    },
  });
