import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title ? <SectionLabel title={title} /> : null}
      {children}
      {footnote ? (
        <Text variant="caption" tone="muted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
