import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { SEPARATOR_WIDTH } from './ListRow';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
}

export function ListGroup({ title, footnote, children }: PropsWithChildren<ListGroupProps>) {
  return (
    <View style={styles.group}>
      {title ? <SectionLabel title={title} /> : null}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footnote ? (
        <Text variant="caption" tone="muted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { padding: 0, overflow: 'hidden' },
  // Every row draws a separator above itself. The margin clips that of the first row.
  rows: { marginTop: -SEPARATOR_WIDTH },
  footnote: { paddingHorizontal: spacing.xs },
});
