import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../theme/tokens';

const SUGGESTION_KEYS = ['thinking', 'missing', 'loving', 'morning', 'night'] as const;

export function Suggestions({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS.map((key) => t(`partner.composer.suggestions.${key}`));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.page },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
