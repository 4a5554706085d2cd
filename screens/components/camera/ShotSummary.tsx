import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { useNewItem } from '../../../hooks/useNewItem';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ShotSequence } from '../../../hooks/useShotSequence';
import type { Item } from '../../../types/item';
import { getDisplayTitle } from '../../../utils/item';
import { CameraLayout } from './CameraLayout';
import { PHOTO_TILE_COLUMN_COUNT, PhotoTile } from './PhotoTile';

interface ShotSummaryProps {
  item: Item;
  sequence: ShotSequence;
}

/** The end of Shoot All. */
export const ShotSummary = ({ item, sequence }: ShotSummaryProps) => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { startNextItem } = useNewItem();
  const { newPhotos, isSaving, startRetake } = sequence;
  const shots = item.slots.flatMap((slot) =>
    newPhotos.filter((photo) => photo.slotId === slot.id).map((photo) => ({ slot, photo })),
  );
  const hasShots = shots.length > 0 || isSaving;

  const buttons = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="plus"
        label={t('camera.summary.nextItem')}
        isDisabled={isSaving}
        onPress={() => void startNextItem(item)}
      />
      <Button label={t('common.done')} isBusy={isSaving} onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <CameraLayout title={getDisplayTitle(item)} footer={buttons}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name="check-circle" size={48} color="success" />
        <AppText role="heading" aria-level={2} variant="title" isCentered>
          {t('camera.summary.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(hasShots ? 'camera.summary.message' : 'camera.summary.emptyMessage')}
        </AppText>
        <View style={styles.grid}>
          {shots.map(({ slot, photo }) => (
            <PhotoTile
              key={photo.id}
              itemId={item.id}
              photo={photo}
              title={slot.name}
              aria-label={t('camera.retakeSlot', { slotName: slot.name })}
              isDisabled={isSaving}
              onPress={() => startRetake(photo)}
              style={styles.tile}
            />
          ))}
        </View>
      </ScrollView>
    </CameraLayout>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginTop: SPACING.md,
  },
  tile: { width: `${Math.floor(100 / PHOTO_TILE_COLUMN_COUNT)}%` },
});
