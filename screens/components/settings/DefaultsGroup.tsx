import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { UnitPicker } from '../../../components/UnitPicker';
import { SPACING } from '../../../constants/theme';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSettings } from '../../../hooks/useSettings';

export const DefaultsGroup = () => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { settings, updateSettings } = useSettings();

  return (
    <ListGroup title={t('settings.defaults.title')}>
      <View>
        <ListRow icon="tape-measure" label={t('settings.defaults.unit')} />
        <UnitPicker
          label={t('settings.defaults.unit')}
          value={settings.unit}
          onChange={(unit) => updateSettings({ unit })}
          style={styles.units}
        />
      </View>
      <ListRow
        icon="tune-variant"
        label={t('settings.defaults.export')}
        onPress={() => navigation.navigate('ExportDefaults')}
      />
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  units: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
