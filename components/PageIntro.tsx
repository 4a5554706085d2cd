import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface PageIntroProps {
  title: string;
  message: string;
}

export const PageIntro = ({ title, message }: PageIntroProps) => (
  <View style={styles.intro}>
    <AppText role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5} isCentered>
      {title}
    </AppText>
    <AppText color="textSecondary" maxFontSizeMultiplier={1.5} isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
