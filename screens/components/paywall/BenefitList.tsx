import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../constants/theme';

const BENEFITS = [
  { key: 'items', icon: 'hanger' },
  { key: 'batchExport', icon: 'folder-zip-outline' },
  { key: 'templates', icon: 'format-list-checks' },
  { key: 'presets', icon: 'tag-outline' },
] as const;

export const BenefitList = () => {
  const { t } = useTranslation();
  return (
    <Card>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} size={22} color="primary" />
          <AppText style={styles.label}>{t(`billing.benefits.${key}`)}</AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
