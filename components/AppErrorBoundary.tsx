import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

interface AppErrorBoundaryProps {
  children: ReactNode;
}

const ErrorFallback = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.screen}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={1} variant="header" isCentered>
          {t('common.appName')}
        </AppText>
        <EmptyState
          icon="alert-circle-outline"
          title={t('storage.crash.title')}
          message={t('storage.crash.message')}
          action={{ label: t('storage.crash.action'), onPress: () => resetErrorBoundary() }}
        />
      </ScreenScrollView>
    </SafeAreaView>
  );
};

/** Wraps the navigator, so a reset mounts it again on the Rail. The stores live outside it. */
export const AppErrorBoundary = ({ children }: AppErrorBoundaryProps) => (
  <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
);

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    content: { flexGrow: 1, justifyContent: 'center' },
  });
