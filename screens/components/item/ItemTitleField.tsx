import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../components/TextField';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { useItemActions } from '../../../hooks/useItemActions';
import type { Item } from '../../../types/item';
import { getDisplayTitle } from '../../../utils/item';

interface ItemTitleFieldProps {
  item: Item;
}

export const ItemTitleField = ({ item }: ItemTitleFieldProps) => {
  const { t } = useTranslation();
  const { setTitle } = useItemActions(item);
  return (
    <View role="heading" aria-label={getDisplayTitle(item)}>
      <TextField
        label={t('item.title')}
        isLabelHidden
        placeholder={t('common.untitled')}
        value={item.title}
        onChangeText={setTitle}
        enterKeyHint="done"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        inputStyle={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  input: { fontWeight: '600' },
});
