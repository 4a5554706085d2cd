import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';

interface EditableCardProps {
  name: string;
  detail?: string;
  description: string;
  /** Shown in the confirmation that precedes `onDelete`. */
  deleteMessage: string;
  onEdit: () => void;
  onDelete: () => void;
  /** Further controls for the action row. */
  children?: ReactNode;
}

export const EditableCard = ({
  name,
  detail,
  description,
  deleteMessage,
  onEdit,
  onDelete,
  children,
}: EditableCardProps) => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('templates.deleteTitle', { name }),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  return (
    <Card title={name} detail={detail}>
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('templates.edit')}
          accessibilityLabel={t('templates.editNamed', { name })}
          onPress={onEdit}
          isCompact
          style={styles.editButton}
        />
        {children}
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('templates.deleteNamed', { name })}
          onPress={confirmDelete}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  editButton: { marginRight: 'auto', paddingHorizontal: SPACING.lg },
});
