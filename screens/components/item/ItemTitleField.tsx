import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useItemActions } from '../../../hooks/useItemActions';
import type { Item } from '../../../types/item';
import { getDisplayTitle } from '../../../utils/item';

interface ItemTitleFieldProps {
  item: Item;
}

/** An input cannot wrap or truncate with an ellipsis, so a title at rest is shown as text. */
export const ItemTitleField = ({ item }: ItemTitleFieldProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { setTitle } = useItemActions(item);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View role="heading" aria-label={getDisplayTitle(item)}>
      {isEditing || item.title.trim() === '' ? (
        <TextField
          label={t('item.title')}
          isLabelHidden
          placeholder={t('common.untitled')}
          autoFocus={isEditing}
          value={item.title}
          onChangeText={setTitle}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          enterKeyHint="done"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          inputStyle={styles.input}
        />
      ) : (
        <Touchable
          aria-label={t('item.editTitle', { title: item.title })}
          onPress={() => setIsEditing(true)}
          style={styles.button}
        >
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {item.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: { fontWeight: '600' },
    button: {
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.input,
      backgroundColor: colors.field,
    },
  });
