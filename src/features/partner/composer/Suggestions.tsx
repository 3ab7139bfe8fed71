import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

const SUGGESTION_KEYS = ['thinking', 'missing', 'loving', 'morning', 'night'] as const;

export function Suggestions({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS.map((key) => t(`partner.composer.suggestions.${key}`));
  return (
    <ChipRow>
      {suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}
