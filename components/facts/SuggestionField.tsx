import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getSuggestions } from '../../utils/recentFacts';
import { Chip } from '../Chip';
import { TextField, type TextFieldProps } from '../TextField';

interface SuggestionFieldProps extends TextFieldProps {
  value: string;
  recentValues: readonly string[];
  onChangeText: (text: string) => void;
}

export const SuggestionField = ({ recentValues, ...fieldProps }: SuggestionFieldProps) => {
  const { t } = useTranslation();
  const suggestions = getSuggestions(recentValues, fieldProps.value);

  return (
    <View>
      <TextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((value) => (
            <Chip
              key={value}
              label={value}
              accessibilityLabel={t('facts.useSuggestion', { value })}
              onPress={() => fieldProps.onChangeText(value)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  suggestions: { gap: SPACING.sm },
});
