import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licenseNotices from '../assets/licenses.json';
import { AppText } from '../components/AppText';
import { Screen } from '../components/Screen';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme';
import { LicenseRow } from './components/settings/LicenseRow';

export const LicensesScreen = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen title={t('settings.licenses.title')}>
      <View style={styles.list}>
        <FlashList
          data={licenseNotices}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <LicenseRow notice={item} />}
          ListHeaderComponent={
            <AppText color="textSecondary" style={styles.introduction}>
              {t('settings.licenses.introduction')}
            </AppText>
          }
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  introduction: { padding: SPACING.lg },
});
