import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { EMOJI_GROUPS, type EmojiGroup } from '../../domain/emojiCatalog';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../theme/tokens';
import { SpringPressable } from '../SpringPressable';

const GROUP_ICONS: Record<EmojiGroup, LucideIcon> = {
  smileys: Smile,
  people: Hand,
  nature: Leaf,
  food: Pizza,
  travel: Plane,
  activities: PartyPopper,
  objects: Lightbulb,
  symbols: Shapes,
  flags: Flag,
};

interface EmojiGroupTabsProps {
  selectedGroup: EmojiGroup;
  onSelect: (group: EmojiGroup) => void;
}

export function EmojiGroupTabs({ selectedGroup, onSelect }: EmojiGroupTabsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
      {EMOJI_GROUPS.map((group) => {
        const Icon = GROUP_ICONS[group];
        const isSelected = group === selectedGroup;
        return (
          <SpringPressable
            key={group}
            role="tab"
            aria-label={t(`common.emoji.groups.${group}`)}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onSelect(group)}
            style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
          >
            <Icon
              size={iconSize.md}
              color={isSelected ? colors.accentForeground : colors.mutedForeground}
            />
          </SpringPressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.page },
  tab: { padding: spacing.md, borderRadius: radius.pill },
});
