import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useRecordNotices } from '../../../hooks/useRecordNotices';

export const RecordNotices = () => {
  const { t } = useTranslation();
  const message = useRecordNotices().join('\n\n');
  const [dismissedMessage, setDismissedMessage] = useState('');

  if (message === '' || message === dismissedMessage) {
    return null;
  }
  return (
    <Notice icon="database-alert-outline" message={message}>
      <Button
        variant="secondary"
        label={t('storage.notices.dismiss')}
        onPress={() => setDismissedMessage(message)}
        isCompact
        style={styles.action}
      />
    </Notice>
  );
};

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start' },
});
