import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { Product } from '../../../types/subscription';
import { describeOffer, describeRegularPrice } from '../../../utils/offerText';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect: () => void;
}

export const PlanOption = ({ product, isSelected, onSelect }: PlanOptionProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const offer = describeOffer(product);

  return (
    <Touchable role="radio" aria-checked={isSelected} haptic="light" onPress={onSelect}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="section">{t(`billing.plans.${product.planId}.name`)}</AppText>
            <AppText variant="bodyStrong">{describeRegularPrice(product)}</AppText>
          </View>
          {offer !== '' && (
            <AppText variant="secondary" color="success">
              {offer}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      minHeight: 68,
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.md,
      paddingHorizontal: SPACING.lg - 2,
      borderWidth: 2,
      borderColor: colors.card,
    },
    selectedCard: { borderColor: colors.primary },
    text: { flex: 1 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
  });
