import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { SPACING } from '../../../constants/theme';
import { useOverlayPhotos } from '../../../hooks/useOverlayPhotos';
import { getOverlayCaption, type OverlayPhoto } from '../../../utils/overlayPhotos';
import { PHOTO_TILE_COLUMN_COUNT, PhotoTile } from './PhotoTile';

interface OverlayPhotoGridProps {
  onChoose: (overlayPhoto: OverlayPhoto) => void;
  onClose: () => void;
}

export const OverlayPhotoGrid = ({ onChoose, onClose }: OverlayPhotoGridProps) => {
  const { t } = useTranslation();
  const overlayPhotos = useOverlayPhotos();

  if (overlayPhotos.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="layers-outline"
          title={t('camera.overlay.emptyTitle')}
          message={t('camera.overlay.emptyMessage')}
          action={{ label: t('camera.overlay.emptyAction'), onPress: onClose }}
        />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={overlayPhotos}
      numColumns={PHOTO_TILE_COLUMN_COUNT}
      keyExtractor={({ item, photo }) => `${item.id}/${photo.id}`}
      contentContainerStyle={styles.content}
      renderItem={({ item: overlayPhoto }) => {
        const caption = getOverlayCaption(overlayPhoto);
        return (
          <PhotoTile
            itemId={overlayPhoto.item.id}
            photo={overlayPhoto.photo}
            title={caption.slotName}
            subtitle={caption.title}
            aria-label={t('camera.overlay.photo', caption)}
            onPress={() => onChoose(overlayPhoto)}
          />
        );
      }}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
});
