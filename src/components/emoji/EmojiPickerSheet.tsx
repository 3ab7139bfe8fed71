import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applySkinTone, findLastEmoji, SKIN_TONES, type SkinTone } from '../../domain/emoji';
import type { EmojiGroup } from '../../domain/emojiCatalog';
import { spacing } from '../../theme/tokens';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { EmojiGrid } from './EmojiGrid';
import { EmojiGroupTabs } from './EmojiGroupTabs';
import { EmojiOption } from './EmojiOption';

const SKIN_TONE_SAMPLE = '👋';

function EmojiInput({ onSelect }: { onSelect: (emoji: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function selectTypedEmoji(nextText: string): void {
    const emoji = findLastEmoji(nextText);
    if (emoji) onSelect(emoji);
    else setText(nextText);
  }

  return (
    <TextField
      label={t('common.emoji.typeAny')}
      isLabelHidden
      value={text}
      onChangeText={selectTypedEmoji}
      error={text ? t('common.emoji.notEmoji') : undefined}
      containerStyle={styles.input}
    />
  );
}

function SkinTonePicker({
  value,
  onChange,
}: {
  value: SkinTone;
  onChange: (skinTone: SkinTone) => void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.emoji.skinTone')} style={styles.skinTones}>
      {SKIN_TONES.map((skinTone) => (
        <EmojiOption
          key={skinTone}
          emoji={applySkinTone(SKIN_TONE_SAMPLE, skinTone)}
          label={t(`common.emoji.skinTones.${skinTone}`)}
          isSelected={skinTone === value}
          onPress={() => onChange(skinTone)}
        />
      ))}
    </View>
  );
}

interface EmojiPickerSheetProps {
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiPickerSheet({ onSelect, onClose }: EmojiPickerSheetProps) {
  const { t } = useTranslation();
  const [group, setGroup] = useState<EmojiGroup>('smileys');
  const [skinTone, setSkinTone] = useState<SkinTone>('none');
  return (
    <Sheet
      title={t('common.emoji.title')}
      isScrollable={false}
      onClose={onClose}
      footer={group === 'people' && <SkinTonePicker value={skinTone} onChange={setSkinTone} />}
    >
      <View style={styles.controls}>
        <EmojiInput onSelect={onSelect} />
        <EmojiGroupTabs selectedGroup={group} onSelect={setGroup} />
      </View>
      <EmojiGrid group={group} skinTone={skinTone} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  input: { marginHorizontal: spacing.page },
  skinTones: { flexDirection: 'row', justifyContent: 'space-between' },
});
