import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { StorageBanner } from './StorageBanner';

interface ScreenProps {
  /** A string becomes the heading; an element is rendered as it is. */
  title: ReactNode;
  /** The control that leaves the screen. */
  backControl?: 'back' | 'close' | 'none';
  headerActions?: ReactNode;
  /** Buttons for a `ScreenFooter`. */
  footer?: ReactNode;
  /** Rendered last, over the header too: a `BusyOverlay`, for example. */
  overlay?: ReactNode;
  children: ReactNode;
}

export const Screen = ({
  title,
  backControl = 'back',
  headerActions,
  footer,
  overlay,
  children,
}: ScreenProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();

  return (
    <View
      role="main"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        {backControl !== 'none' && (
          <IconButton
            icon={backControl === 'back' ? 'chevron-left' : 'close'}
            iconSize={backControl === 'back' ? 32 : 24}
            label={t(`common.${backControl}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="header" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {headerActions}
      </View>
      <StorageBanner />
      <View style={styles.body}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {overlay}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingBottom: SPACING.sm,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    title: { flex: 1 },
    body: { flex: 1 },
  });
