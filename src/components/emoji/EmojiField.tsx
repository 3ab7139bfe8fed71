import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { EmojiOption } from './EmojiOption';
import { EmojiPickerSheet } from './EmojiPickerSheet';

interface EmojiFieldProps {
  value: string;
  onChange: (emoji: string) => void;
  /** Five fit the narrowest screen. A `value` that is not among them displaces the last. */
  suggestions: readonly string[];
}

export function EmojiField({ value, onChange, suggestions }: EmojiFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = suggestions.includes(value) ? suggestions : [value, ...suggestions.slice(0, -1)];

  function selectFromPicker(emoji: string): void {
    setIsPickerOpen(false);
    onChange(emoji);
  }

  return (
    <View role="radiogroup" aria-label={t('common.emoji.label')} style={styles.row}>
      {options.map((emoji) => (
        <EmojiOption
          key={emoji}
          emoji={emoji}
          isSelected={emoji === value}
          onPress={() => onChange(emoji)}
        />
      ))}
      <IconButton
        icon={SmilePlus}
        label={t('common.emoji.more')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <EmojiPickerSheet onSelect={selectFromPicker} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
