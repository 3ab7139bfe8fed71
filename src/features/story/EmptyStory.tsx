import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import type { MomentFormValues } from '../../domain/storyTimeline';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectCouple } from '../../store/selectors';
import { drawOpenBook, OPEN_BOOK_BOUNDS } from '../../theme/art/openBook';
import { spacing } from '../../theme/tokens';

const SUGGESTIONS = [
  { id: 'firstDate', emoji: '☕' },
  { id: 'firstKiss', emoji: '💋' },
  { id: 'firstTrip', emoji: '🚲' },
  { id: 'movedIn', emoji: '🔑' },
] as const;

/** The width of the drawing as a fraction of the window's height. */
const ART_WIDTH_RATIO = 0.28;

export function EmptyStory({
  onSelectSuggestion,
}: {
  onSelectSuggestion: (values: Partial<MomentFormValues>) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The suggested moments are usually closer to the start date than to today.
  const date = useAppStore(selectCouple)?.startDate;
  const artWidth = useWindowDimensions().height * ART_WIDTH_RATIO;
  const shapes = useMemo(() => drawOpenBook(colors), [colors]);
  return (
    <EmptyState
      art={<Drawing shapes={shapes} bounds={OPEN_BOOK_BOUNDS} width={artWidth} />}
      title={t('story.empty.title')}
      message={t('story.empty.message')}
    >
      <View style={styles.suggestions}>
        {SUGGESTIONS.map(({ id, emoji }) => {
          const title = t(`story.suggestions.${id}`);
          return (
            <Chip
              key={id}
              emoji={emoji}
              label={title}
              onPress={() => onSelectSuggestion({ title, emoji, date })}
            />
          );
        })}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: 330,
  },
});
