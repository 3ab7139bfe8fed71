import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface ArcLabel {
  title: string;
  caption?: string;
}

function LabelColumn({ title, caption, align }: ArcLabel & { align: 'left' | 'right' }) {
  return (
    <View accessible style={styles.column}>
      <Text variant="bodyStrong" align={align} maxScale={1.5}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tone="muted" align={align} maxScale={1.5}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** The text under the two ends of a `ProgressArc`. */
export function ArcLabels({ start, end }: { start: ArcLabel; end: ArcLabel }) {
  return (
    <View style={styles.row}>
      <LabelColumn {...start} align="left" />
      <LabelColumn {...end} align="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  column: { flexShrink: 1 },
});
