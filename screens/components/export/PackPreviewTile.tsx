import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { usePackPreview } from '../../../hooks/usePackPreview';
import type { PackImage } from '../../../services/pack/packImages';
import { describeError } from '../../../utils/describeError';

const TILE_HEIGHT = 140;

interface PackPreviewTileProps {
  image: PackImage;
}

export const PackPreviewTile = ({ image }: PackPreviewTileProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const preview = usePackPreview(image);

  return (
    <View style={[styles.tile, { width: TILE_HEIGHT * image.aspectRatio }]}>
      <View style={styles.frame}>
        {preview.status === 'loading' && <Spinner />}
        {preview.status === 'ready' && (
          <Image
            accessible
            accessibilityLabel={t('export.preview.imageLabel', { fileName: image.fileName })}
            source={{ uri: preview.uri }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {preview.status === 'failed' && (
          <>
            <Icon name="image-broken-variant" color="error" />
            <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
              {describeError(preview.error)}
            </AppText>
          </>
        )}
      </View>
      <AppText variant="caption" color="textSecondary" numberOfLines={2} isCentered>
        {image.fileName}
      </AppText>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: { gap: SPACING.xs },
    frame: {
      height: TILE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xs,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.input,
      backgroundColor: colors.field,
    },
  });
