import { StyleSheet, View } from 'react-native';

import { SPACING, TITLE_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';

interface PageIntroProps {
  title: string;
  message: string;
}

export const PageIntro = ({ title, message }: PageIntroProps) => (
  <View style={styles.intro}>
    <AppText
      role="heading"
      aria-level={2}
      variant="title"
      maxFontSizeMultiplier={TITLE_FONT_SCALE}
      isCentered
    >
      {title}
    </AppText>
    <AppText color="textSecondary" maxFontSizeMultiplier={TITLE_FONT_SCALE} isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
