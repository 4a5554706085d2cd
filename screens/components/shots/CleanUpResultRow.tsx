import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { usePhotoActions } from '../../../hooks/usePhotoActions';
import type { CleanUpResult } from '../../../stores/cleanUpStore';
import type { Item } from '../../../types/item';
import { getPhotoName } from '../../../utils/checklist';
import { describeError } from '../../../utils/describeError';
import { findPhoto } from '../../../utils/itemPhotos';

interface CleanUpResultRowProps {
  item: Item;
  result: CleanUpResult;
  onRevert: () => void;
}

export const CleanUpResultRow = ({ item, result, onRevert }: CleanUpResultRowProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openEditor } = usePhotoActions(item);
  const photo = findPhoto(item, result.photoId);
  if (!photo) {
    return null;
  }

  const photoName = getPhotoName(item, photo);
  const versions = [
    { label: t('cleanUp.before'), photo: { ...photo, edit: undefined } },
    { label: t('cleanUp.after'), photo },
  ];

  return (
    <View style={styles.row}>
      {photo.edit ? (
        versions.map((version) => (
          <View key={version.label} style={styles.version}>
            <PhotoThumbnail
              itemId={item.id}
              photo={version.photo}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
            <Badge label={version.label} color="textSecondary" />
          </View>
        ))
      ) : (
        <View style={styles.message}>
          <AppText variant="label">{photoName}</AppText>
          <AppText variant="secondary" color={result.error ? 'error' : 'textSecondary'}>
            {result.error ? describeError(result.error) : t('cleanUp.reverted')}
          </AppText>
        </View>
      )}
      <View>
        <Button
          variant="plain"
          isCompact
          label={t('cleanUp.refine')}
          accessibilityLabel={t('cleanUp.refineLabel', { photo: photoName })}
          onPress={() => openEditor(photo.id)}
        />
        {photo.edit && (
          <Button
            variant="plain"
            isCompact
            label={t('cleanUp.revert')}
            accessibilityLabel={t('cleanUp.revertLabel', { photo: photoName })}
            onPress={onRevert}
          />
        )}
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    version: {
      flex: 1,
      aspectRatio: 1,
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.input,
    },
    message: { flex: 1 },
  });
