import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Sheet } from '../../../components/Sheet';
import { usePhotoActions } from '../../../hooks/usePhotoActions';
import type { Item, Photo } from '../../../types/item';
import { getPhotoName } from '../../../utils/checklist';

interface PhotoOptionsSheetProps {
  item: Item;
  photo: Photo;
  onHidden: () => void;
}

/** Reorders a photo without dragging, moves it to another slot, or deletes it. */
export const PhotoOptionsSheet = ({ item, photo, onHidden }: PhotoOptionsSheetProps) => {
  const { t } = useTranslation();
  const { moveToIndex, moveToSlot, deletePhoto } = usePhotoActions(item);
  const [closeReason, setCloseReason] = useState<'dismiss' | 'delete'>();

  const selectedCount = item.selectedPhotoIds.length;
  const index = item.selectedPhotoIds.indexOf(photo.id);
  const moves = [
    { label: t('item.photoOptions.moveEarlier'), targetIndex: Math.max(index - 1, 0) },
    {
      label: t('item.photoOptions.moveLater'),
      targetIndex: Math.min(index + 1, selectedCount - 1),
    },
    { label: t('item.photoOptions.makeCover'), targetIndex: 0 },
  ];
  const slotChoices = [...item.slots, { id: undefined, name: t('item.shots.noSlot') }];

  const handleHidden = () => {
    onHidden();
    if (closeReason === 'delete') {
      void deletePhoto(photo.id);
    }
  };

  return (
    <Sheet
      isVisible={closeReason === undefined}
      title={getPhotoName(item, photo)}
      onClose={() => setCloseReason('dismiss')}
      onHidden={handleHidden}
    >
      {index >= 0 && (
        <Card title={t('item.photoOptions.order', { position: index + 1, count: selectedCount })}>
          <ButtonRow>
            {moves.map(({ label, targetIndex }) => (
              <Button
                key={label}
                variant="secondary"
                isCompact
                label={label}
                isDisabled={targetIndex === index}
                onPress={() => moveToIndex(photo.id, targetIndex)}
              />
            ))}
          </ButtonRow>
        </Card>
      )}
      <Card title={t('item.photoOptions.slot')}>
        <ChipRow>
          {slotChoices.map((slot) => (
            <Chip
              key={slot.id ?? 'none'}
              label={slot.name}
              isSelected={slot.id === photo.slotId}
              onPress={() => moveToSlot(photo.id, slot.id)}
            />
          ))}
        </ChipRow>
      </Card>
      {photo.hasLocation && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('item.photoOptions.hasLocation')}
        </AppText>
      )}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('item.photoOptions.delete')}
        onPress={() => setCloseReason('delete')}
      />
    </Sheet>
  );
};
