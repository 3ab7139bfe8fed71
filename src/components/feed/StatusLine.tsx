import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme/tokens';
import { Text, useToneColor, type TextTone } from '../Text';

const ICON_SIZE = 13;

export interface Status {
  text: string;
  icon?: LucideIcon;
  tone?: TextTone;
}

export function StatusLine({ text, icon: Icon, tone = 'muted' }: Status) {
  const color = useToneColor(tone);
  const textScale = useTextScale();
  return (
    <View style={styles.line}>
      {Icon && (
        <View>
          <Icon size={ICON_SIZE * textScale} color={color} />
        </View>
      )}
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
