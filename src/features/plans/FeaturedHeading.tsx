import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emoji } from '../../components/Emoji';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface FeaturedHeadingProps {
  label: string;
  title: string;
  emoji: string;
  children?: ReactNode;
}

export function FeaturedHeading({ label, title, emoji, children }: FeaturedHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="label" tone="muted" maxScale={1.6}>
          {label}
        </Text>
        <Text variant="heading">{title}</Text>
        {children}
      </View>
      <Emoji emoji={emoji} size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
});
