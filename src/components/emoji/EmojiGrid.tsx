import { useMemo } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { applySkinTone, type SkinTone } from '../../domain/emoji';
import { listGroupEmoji, type EmojiGroup } from '../../domain/emojiCatalog';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme/tokens';
import { Emoji } from '../Emoji';
import { SheetList } from '../SheetList';

const CELL_SIZE = 48;

interface EmojiGridProps {
  group: EmojiGroup;
  skinTone: SkinTone;
  onSelect: (emoji: string) => void;
}

export function EmojiGrid({ group, skinTone, onSelect }: EmojiGridProps) {
  const { colors } = useTheme();
  const columnCount = Math.floor((useWindowDimensions().width - 2 * spacing.lg) / CELL_SIZE);
  const groupEmoji = useMemo(
    () => listGroupEmoji(group).map((emoji) => applySkinTone(emoji, skinTone)),
    [group, skinTone],
  );
  return (
    <SheetList
      key={group}
      data={groupEmoji}
      numColumns={columnCount}
      contentContainerStyle={styles.grid}
      renderItem={({ item: emoji }) => (
        <Pressable
          role="button"
          onPress={() => onSelect(emoji)}
          style={({ pressed }) => [styles.cell, pressed && { backgroundColor: colors.control }]}
        >
          <Emoji emoji={emoji} size={28} />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cell: {
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
