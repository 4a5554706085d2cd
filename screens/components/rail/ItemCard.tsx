import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../types/item';
import { getChecklistProgress } from '../../../utils/checklist';
import { getDisplayTitle } from '../../../utils/item';
import { getCoverPhoto } from '../../../utils/selection';

interface ItemCardProps {
  item: Item;
}

export const ItemCard = memo(function ItemCard({ item }: ItemCardProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useRootNavigation();

  const title = getDisplayTitle(item);
  const subtitle = [item.facts.brand?.trim(), item.facts.size?.trim()].filter(Boolean).join(' · ');
  const coverPhoto = getCoverPhoto(item);
  const { doneCount, totalCount } = getChecklistProgress(item);
  const progressLabel = t('rail.progressLabel', { doneCount, totalCount });
  const progressColor = doneCount === totalCount ? 'success' : 'primary';

  return (
    <Touchable
      aria-label={[title, subtitle, progressLabel].filter(Boolean).join(', ')}
      haptic="light"
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        {coverPhoto ? (
          <PhotoThumbnail itemId={item.id} photo={coverPhoto} style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon name="hanger" size={40} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {t('rail.noPhoto')}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        )}
        <View style={styles.statusRow}>
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              label={progressLabel}
              progress={doneCount / totalCount}
              color={progressColor}
            />
          </View>
          <AppText variant="captionStrong" color={progressColor}>
            {t('rail.progress', { doneCount, totalCount })}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      margin: SPACING.xs,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadows.medium,
    },
    cover: {
      aspectRatio: 4 / 5,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      backgroundColor: colors.primaryTint,
    },
    details: { flexGrow: 1, gap: 2, padding: 14 },
    title: { fontSize: 15 },
    subtitle: { fontSize: 13 },
    statusRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginTop: 'auto',
      paddingTop: SPACING.xs,
    },
    progress: { flex: 1 },
  });
