import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { SEPARATOR_WIDTH } from './ListRow';
import { Section, type SectionProps } from './Section';

export function ListGroup({ children, ...sectionProps }: SectionProps) {
  return (
    <Section {...sectionProps}>
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Every row draws a separator above itself. The margin clips that of the first row.
  rows: { marginTop: -SEPARATOR_WIDTH },
});
