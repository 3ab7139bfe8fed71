import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" tone="muted" style={styles.label}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
