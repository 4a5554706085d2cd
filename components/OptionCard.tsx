import { StyleSheet, View } from 'react-native';

import { SPACING, TITLE_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export const OptionCard = ({ icon, title, description, onPress, isDisabled }: OptionCardProps) => (
  <Touchable
    aria-label={`${title}. ${description}`}
    haptic="medium"
    onPress={onPress}
    isDisabled={isDisabled}
  >
    <Card style={styles.card}>
      <IconDisc icon={icon} />
      <View style={styles.text}>
        <AppText variant="section" maxFontSizeMultiplier={TITLE_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xl },
  text: { flex: 1, gap: SPACING.xs },
});
