import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface CardHeadingProps {
  label: string;
  title: string;
  details: readonly string[];
}

export function CardHeading({ label, title, details }: CardHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="muted">
        {details.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1, gap: spacing.xxs } });
