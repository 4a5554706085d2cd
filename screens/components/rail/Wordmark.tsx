import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../../constants/theme';

export const Wordmark = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Icon name="tag" color="primary" />
      <AppText
        role="heading"
        variant="header"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  wordmark: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  name: { fontWeight: '800', letterSpacing: -0.3 },
});
