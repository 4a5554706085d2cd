import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BackdropPicker } from '../../../components/BackdropPicker';
import { ListGroup } from '../../../components/ListGroup';
import { PaddingSlider } from '../../../components/PaddingSlider';
import { SPACING } from '../../../constants/theme';
import { useSettings } from '../../../hooks/useSettings';

export const CleanUpGroup = () => {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { cleanUp } = settings;

  return (
    <ListGroup title={t('cleanUp.title')} footnote={t('settings.cleanUp.footnote')}>
      <View style={styles.controls}>
        <AppText variant="captionStrong">{t('settings.cleanUp.backdrop')}</AppText>
        <BackdropPicker
          hex={cleanUp.backgroundHex}
          onChange={(backgroundHex) => updateSettings({ cleanUp: { ...cleanUp, backgroundHex } })}
        />
        <PaddingSlider
          value={cleanUp.padding}
          onChangeEnd={(padding) => updateSettings({ cleanUp: { ...cleanUp, padding } })}
        />
      </View>
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
