import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { type ColorToken, SPACING } from '../../../constants/theme';

interface BatchRowProps {
  leading: ReactNode;
  title: string;
  detail: string;
  detailColor: ColorToken;
  trailing?: ReactNode;
}

export const BatchRow = ({ leading, title, detail, detailColor, trailing }: BatchRowProps) => (
  <Card style={styles.card}>
    {leading}
    <View style={styles.text}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="secondary" color={detailColor}>
        {detail}
      </AppText>
    </View>
    {trailing}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
