import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { Text } from '../../components/Text';
import type { Moment } from '../../domain/records';
import { useFormatter } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { SwipeToDelete } from './SwipeToDelete';
import { timelineStyles } from './timelineStyles';
import { useMomentDayLabel } from './useMomentDayLabel';

export interface MomentRowHandlers {
  onEdit: (moment: Moment) => void;
  onRequestDelete: (moment: Moment) => void;
}

export const MomentRow = memo(function MomentRow({
  moment,
  onEdit,
  onRequestDelete,
}: MomentRowHandlers & { moment: Moment }) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { title, date, emoji } = moment.data;
  const dayLabel = useMomentDayLabel(date);
  return (
    <View style={timelineStyles.row}>
      <View
        aria-hidden
        style={[
          timelineStyles.marker,
          { backgroundColor: colors.container, borderColor: colors.border },
        ]}
      >
        <Emoji emoji={emoji} size={22} />
      </View>
      <SwipeToDelete
        label={[title, formatDate(date, 'full'), dayLabel, emoji].join(', ')}
        onPress={() => onEdit(moment)}
        onRequestDelete={() => onRequestDelete(moment)}
      >
        <Card style={styles.card}>
          <Text variant="bodyStrong">{title}</Text>
          <View style={styles.details}>
            <Text variant="caption" tone="muted">
              {formatDate(date, 'dayMonth')}
            </Text>
            <Text variant="subheading" size={15} tone="accent">
              {dayLabel}
            </Text>
          </View>
        </Card>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
