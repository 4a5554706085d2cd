import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MAX_SELECTED_PHOTOS } from '../../../constants/limits';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { playHaptic } from '../../../hooks/haptics';
import { usePhotoActions } from '../../../hooks/usePhotoActions';
import type { Item, Photo } from '../../../types/item';
import { findPhoto } from '../../../utils/itemPhotos';
import { getSelectedPhotos } from '../../../utils/selection';
import { PhotoOptionsSheet } from './PhotoOptionsSheet';
import { DRAG_ACTIVATION_DELAY_MS, SelectionTile } from './SelectionTile';

/** Screen width per column that leaves room for a tile's two controls. */
const SCREEN_WIDTH_PER_COLUMN = 118;

interface SelectionStripProps {
  item: Item;
  /** The enclosing scroll view, which scrolls when a photo is dragged to its edge. */
  scrollViewRef: SortableGridProps<Photo>['scrollableRef'];
}

export const SelectionStrip = ({ item, scrollViewRef }: SelectionStripProps) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { moveToIndex } = usePhotoActions(item);
  const [optionsPhotoId, setOptionsPhotoId] = useState<string>();

  const selectedPhotos = getSelectedPhotos(item);
  const unselectedPhotos = item.photos.filter((photo) => !selectedPhotos.includes(photo));
  const optionsPhoto = optionsPhotoId === undefined ? undefined : findPhoto(item, optionsPhotoId);
  const gridProps = {
    columns: Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / SCREEN_WIDTH_PER_COLUMN),
    columnGap: SPACING.sm,
    renderItem: ({ item: photo }: { item: Photo }) => (
      <SelectionTile item={item} photo={photo} onOpenOptions={() => setOptionsPhotoId(photo.id)} />
    ),
  };

  return (
    <Card
      title={t('item.selection.title')}
      detail={t('item.selection.count', {
        count: selectedPhotos.length,
        limit: MAX_SELECTED_PHOTOS,
      })}
    >
      <AppText variant="secondary" color="textSecondary">
        {item.photos.length > 0 ? t('item.selection.hint') : t('item.selection.empty')}
      </AppText>
      {selectedPhotos.length > 0 && (
        <Sortable.Grid
          {...gridProps}
          data={selectedPhotos}
          scrollableRef={scrollViewRef}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          onDragStart={() => playHaptic('light')}
          onDragEnd={({ key, toIndex }) => moveToIndex(key, toIndex)}
        />
      )}
      {unselectedPhotos.length > 0 && (
        <>
          <AppText role="heading" aria-level={3} variant="label" color="textSecondary">
            {t('item.selection.unselected')}
          </AppText>
          <Sortable.Grid {...gridProps} data={unselectedPhotos} sortEnabled={false} />
        </>
      )}
      {optionsPhoto && (
        <PhotoOptionsSheet
          item={item}
          photo={optionsPhoto}
          onHidden={() => setOptionsPhotoId(undefined)}
        />
      )}
    </Card>
  );
};
