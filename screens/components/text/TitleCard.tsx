import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { useCopyText } from '../../../hooks/useCopyText';
import { useItemActions } from '../../../hooks/useItemActions';
import type { Item } from '../../../types/item';
import { countCharacters } from '../../../utils/text';

interface TitleCardProps {
  item: Item;
}

/** Shows the whole title, which the header cuts off when it is long. */
export const TitleCard = ({ item }: TitleCardProps) => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { setTitle } = useItemActions(item);
  const trimmedTitle = item.title.trim();

  return (
    <Card
      title={t('item.title')}
      detail={t('item.text.characterCount', { count: countCharacters(trimmedTitle) })}
    >
      <TextField
        label={t('item.text.listingTitle')}
        isLabelHidden
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={item.title}
        onChangeText={setTitle}
        inputStyle={styles.input}
        trailing={
          <IconButton
            icon="content-copy"
            label={t('item.text.copyTitle')}
            isDisabled={trimmedTitle === ''}
            onPress={() => copyText(t('item.title'), trimmedTitle)}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET, lineHeight: 22 },
});
