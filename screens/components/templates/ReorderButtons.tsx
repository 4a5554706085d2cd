import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';

interface ReorderButtonsProps {
  /** Names the row in the accessibility labels. */
  name: string;
  index: number;
  rowCount: number;
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

export const ReorderButtons = ({ name, index, rowCount, onMove }: ReorderButtonsProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-up"
        label={t('templates.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('templates.moveDown', { name })}
        isDisabled={index === rowCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
