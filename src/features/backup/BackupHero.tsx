import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AccentHeadline } from '../../components/AccentHeadline';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme/tokens';

interface BackupHeroProps {
  icon: LucideIcon;
  headline: string;
  message: string;
}

/** Three fanned cards above a headline. */
export function BackupHero({ icon: Icon, headline, message }: BackupHeroProps) {
  const { colors } = useTheme();
  const backCardColors = { backgroundColor: colors.container, borderColor: colors.accentSecondary };
  const frontCardColors = {
    backgroundColor: colors.containerRaised,
    borderColor: colors.accent,
    boxShadow: `0 8px 28px ${colors.glow}`,
  };
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.cards}>
        <View style={[styles.card, styles.leftCard, backCardColors]} />
        <View style={[styles.card, styles.rightCard, backCardColors]} />
        <View style={[styles.card, frontCardColors]}>
          <Icon size={36} strokeWidth={1.5} color={colors.accent} />
        </View>
      </View>
      <AccentHeadline text={headline} align="center" variant="title" />
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  cards: { marginVertical: spacing.lg },
  card: {
    width: 80,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  leftCard: {
    position: 'absolute',
    transform: [{ translateX: -36 }, { translateY: 6 }, { rotate: '-14deg' }, { scale: 0.86 }],
  },
  rightCard: {
    position: 'absolute',
    transform: [{ translateX: 36 }, { translateY: 6 }, { rotate: '14deg' }, { scale: 0.86 }],
  },
});
