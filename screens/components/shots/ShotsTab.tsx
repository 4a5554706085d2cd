import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../types/item';
import { getChecklistProgress } from '../../../utils/checklist';
import { CleanUpCard } from './CleanUpCard';
import { SelectionStrip } from './SelectionStrip';
import { SlotRow } from './SlotRow';

interface ShotsTabProps {
  item: Item;
  onImport: (slotId?: string) => void;
  /** The main action once no slot is pending. */
  onContinue: () => void;
}

export const ShotsTab = ({ item, onImport, onContinue }: ShotsTabProps) => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { doneCount, totalCount } = getChecklistProgress(item);

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        <CleanUpCard item={item} />
        <Card title={t('item.shots.title')} detail={t('rail.progress', { doneCount, totalCount })}>
          {item.slots.map((slot) => (
            <SlotRow key={slot.id} item={item} slot={slot} onImport={() => onImport(slot.id)} />
          ))}
        </Card>
        <SelectionStrip item={item} scrollViewRef={scrollViewRef} />
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('item.shots.importPhotos')}
            onPress={() => onImport()}
          />
          {doneCount < totalCount ? (
            <Button
              icon="camera"
              label={t('item.shots.shootAll')}
              onPress={() => navigation.navigate('Camera', { itemId: item.id })}
            />
          ) : (
            <Button icon="tag-text-outline" label={t('item.shots.addFacts')} onPress={onContinue} />
          )}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
};
