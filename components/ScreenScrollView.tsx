import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme';

/** Room above the keyboard for the chips or the error message below a focused field. */
const KEYBOARD_CLEARANCE = 96;

type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

export const ScreenScrollView = ({
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollViewProps) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
});
