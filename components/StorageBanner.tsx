import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useSaveStatus } from '../hooks/useSaveStatus';
import { describeError } from '../utils/describeError';
import { Button } from './Button';
import { Notice } from './Notice';

/** Shows for as long as a change exists only in memory. */
export const StorageBanner = () => {
  const { t } = useTranslation();
  const { saveError, retrySave } = useSaveStatus();

  if (saveError === undefined) {
    return null;
  }
  return (
    <ScrollView style={styles.container}>
      <Notice
        kind="error"
        title={t('storage.unsaved')}
        message={describeError(saveError)}
        style={styles.banner}
      >
        <Button label={t('common.tryAgain')} onPress={retrySave} isCompact style={styles.action} />
      </Notice>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // With large text the banner would otherwise leave no room for the screen below it.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  action: { alignSelf: 'flex-start' },
});
