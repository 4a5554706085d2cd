import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { TextField } from '../../../components/TextField';
import { useCopyText } from '../../../hooks/useCopyText';
import { useListingText } from '../../../hooks/useListingText';
import type { Item } from '../../../types/item';
import { countCharacters } from '../../../utils/text';
import { FactCopyList } from './FactCopyList';
import { TitleCard } from './TitleCard';

interface TextTabProps {
  item: Item;
}

export const TextTab = ({ item }: TextTabProps) => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { text, isOutdated, setText, keepText, regenerateText } = useListingText(item);
  const label = t('item.text.listingText');

  return (
    <>
      <ScreenScrollView>
        <TitleCard item={item} />
        <Card
          title={label}
          detail={t('item.text.characterCount', { count: countCharacters(text) })}
        >
          {isOutdated && <Notice icon="alert-outline" message={t('item.text.outdated')} />}
          <TextField
            label={label}
            isLabelHidden
            multiline
            placeholder={t('item.text.placeholder')}
            value={text}
            onChangeText={setText}
            inputStyle={styles.editor}
          />
          {item.listingText.edited && (
            <ButtonRow>
              <Button
                variant="secondary"
                isCompact
                icon="refresh"
                label={t('item.text.regenerate')}
                onPress={regenerateText}
              />
              {isOutdated && (
                <Button
                  variant="plain"
                  isCompact
                  label={t('item.text.keepText')}
                  onPress={keepText}
                />
              )}
            </ButtonRow>
          )}
        </Card>
        <FactCopyList facts={item.facts} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="content-copy"
          label={t('item.text.copyText')}
          isDisabled={text.trim() === ''}
          onPress={() => copyText(label, text)}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  editor: { minHeight: 132, lineHeight: 22 },
});
