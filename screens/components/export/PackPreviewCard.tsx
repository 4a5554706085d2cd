import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import { usePackImages } from '../../../hooks/usePackImages';
import type { Item } from '../../../types/item';
import type { ExportSettings } from '../../../types/preferences';
import { getExportSize } from '../../../utils/exportSettings';
import { PackPreviewTile } from './PackPreviewTile';

interface PackPreviewCardProps {
  item: Item;
  settings: ExportSettings;
}

export const PackPreviewCard = ({ item, settings }: PackPreviewCardProps) => {
  const { t } = useTranslation();
  const images = usePackImages(item, settings);
  const { width, height } = getExportSize(settings.ratio, settings.longEdge);

  return (
    <Card
      title={t('export.preview.title')}
      detail={t('export.preview.summary', { count: item.selectedPhotoIds.length, width, height })}
    >
      <ScrollView horizontal tabIndex={0} style={styles.strip} contentContainerStyle={styles.tiles}>
        {images.map((image) => (
          <PackPreviewTile key={image.id} image={image} />
        ))}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
