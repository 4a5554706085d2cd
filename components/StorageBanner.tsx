import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../constants/theme';
import { useStores } from '../contexts/AppContext';
import { describeError } from '../utils/describeError';
import { Button } from './Button';
import { Notice } from './Notice';

/** Shows for as long as a change exists only in memory. */
export const StorageBanner = () => {
  const { t } = useTranslation();
  const { saveStore } = useStores();
  const saveError = useStore(saveStore, (state) => state.saveError);

  if (saveError === undefined) {
    return null;
  }
  return (
    <Notice
      kind="error"
      title={t('storage.unsaved')}
      message={describeError(saveError)}
      style={styles.banner}
    >
      <Button
        label={t('common.tryAgain')}
        onPress={saveStore.getState().flush}
        isCompact
        style={styles.action}
      />
    </Notice>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  action: { alignSelf: 'flex-start' },
});
