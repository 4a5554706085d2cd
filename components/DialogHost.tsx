import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../constants/theme';
import { useStores } from '../contexts/AppContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

/** Shows the alerts and confirmations that `useFeedback` requests. */
export const DialogHost = () => {
  const { feedbackStore } = useStores();
  const dialog = useStore(feedbackStore, (state) => state.dialogQueue[0]);
  const { closeDialog } = feedbackStore.getState();
  if (!dialog) {
    return null;
  }

  return (
    <ModalLayer
      isVisible
      isTopmost
      label={dialog.title}
      onRequestClose={() => closeDialog(false)}
      style={styles.layer}
    >
      <Card style={styles.card}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="section">
            {dialog.title}
          </AppText>
          {dialog.message !== undefined && (
            <AppText color="textSecondary">{dialog.message}</AppText>
          )}
        </ScrollView>
        <ButtonRow>
          {dialog.cancelLabel !== undefined && (
            <Button
              variant="secondary"
              label={dialog.cancelLabel}
              onPress={() => closeDialog(false)}
            />
          )}
          <Button
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            label={dialog.confirmLabel}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      </Card>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 360, maxHeight: '85%', gap: SPACING.xl, padding: SPACING.xl },
  text: { gap: SPACING.sm },
});
