import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { getTargetTitle } from '../../i18n/targetText';
import { spacing } from '../../theme/tokens';
import type { CardSubject } from './cardSubjects';

const MAX_LABEL_LENGTH = 20;

interface SubjectChipsProps {
  subjects: readonly CardSubject[];
  selectedId: string;
  onSelect: (id: string) => void;
}

function truncateTitle(title: string): string {
  const characters = [...splitGraphemes(title)];
  if (characters.length <= MAX_LABEL_LENGTH) return title;
  return `${characters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`;
}

function getChipText(subject: CardSubject, t: TFunction): { label: string; emoji?: string } {
  switch (subject.kind) {
    case 'daysTogether':
      return { label: t('share.daysTogether') };
    case 'anniversary':
      return { label: t('targets.kind.anniversary') };
    case 'milestone':
      return { label: getTargetTitle(subject, t) };
    default: {
      const { title, emoji } = subject.kind === 'moment' ? subject.moment.data : subject.plan.data;
      return { label: truncateTitle(title), emoji };
    }
  }
}

export function SubjectChips({ subjects, selectedId, onSelect }: SubjectChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <View role="radiogroup" aria-label={t('share.subjects')} style={styles.chips}>
        {subjects.map((subject) => (
          <Chip
            key={subject.id}
            {...getChipText(subject, t)}
            isSelected={subject.id === selectedId}
            onPress={() => onSelect(subject.id)}
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
