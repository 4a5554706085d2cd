import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

export const Spinner = (indicatorProps: ActivityIndicatorProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      {...indicatorProps}
    />
  );
};
