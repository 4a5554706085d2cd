import { StyleSheet, View } from 'react-native';

import { SPACING, TITLE_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { CenteredHeading } from './CenteredHeading';

interface PageIntroProps {
  title: string;
  message: string;
}

export const PageIntro = ({ title, message }: PageIntroProps) => (
  <View style={styles.intro}>
    <CenteredHeading title={title} />
    <AppText color="textSecondary" maxFontSizeMultiplier={TITLE_FONT_SCALE} isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
