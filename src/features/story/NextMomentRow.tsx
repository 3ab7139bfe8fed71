import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, spacing } from '../../theme/tokens';
import { timelineStyles } from './timelineStyles';

/** The timeline's footer, which adds a moment. */
export function NextMomentRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SpringPressable
      accessibilityHint={t('story.add')}
      onPress={onPress}
      style={timelineStyles.row}
    >
      <View
        style={[
          timelineStyles.marker,
          { backgroundColor: colors.container, borderColor: colors.accent },
        ]}
      >
        <Plus size={iconSize.md} color={colors.accent} />
      </View>
      <View style={[styles.outline, { borderColor: colors.disabledForeground }]}>
        <Text tone="muted">{t('story.next')}</Text>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
