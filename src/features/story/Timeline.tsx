import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Moment } from '../../domain/records';
import { buildTimeline, type TimelineItem } from '../../domain/storyTimeline';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useFormatter } from '../../hooks/useLocale';
import { spacing } from '../../theme/tokens';
import { MomentRow, type MomentRowHandlers } from './MomentRow';
import { NextMomentRow } from './NextMomentRow';
import { TIMELINE_WIDTH, TimelineStrands } from './TimelineStrands';

/** Index 0 is the first year's heading. */
const FIRST_MOMENT_INDEX = 1;
const ROW_COUNT_ABOVE_SAVED = 1;

interface TimelineProps extends MomentRowHandlers {
  moments: readonly Moment[];
  /** The list scrolls to it whenever it changes. */
  savedMoment: Moment | null;
  onAdd: () => void;
}

export const Timeline = memo(function Timeline({
  moments,
  savedMoment,
  onAdd,
  ...rowHandlers
}: TimelineProps) {
  const { formatDate } = useFormatter();
  const contentStyle = useListContentStyle();
  const items = useMemo(() => buildTimeline(moments), [moments]);
  const savedIndex = items.findIndex((item) => item.id === savedMoment?.id);

  function renderStrands(index: number) {
    return (
      <TimelineStrands
        isMirrored={index % 2 === 0}
        hasTopHalf={index > FIRST_MOMENT_INDEX}
        hasBottomHalf={index < items.length}
      />
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<TimelineItem>) {
    return (
      <View>
        {index >= FIRST_MOMENT_INDEX && renderStrands(index)}
        {item.type === 'year' ? (
          <Text role="heading" variant="subheading" tone="muted" style={styles.year}>
            {formatDate(item.date, 'year')}
          </Text>
        ) : (
          <MomentRow moment={item} {...rowHandlers} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      // A save remounts the list, because `scrollToIndex` leaves the last row behind the tab bar,
      // and can leave rows blank after a long jump.
      key={savedMoment && `${savedMoment.id}:${savedMoment.updatedAt}`}
      initialScrollIndex={Math.max(0, savedIndex - ROW_COUNT_ABOVE_SAVED)}
      data={items}
      drawDistance={250}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListFooterComponent={
        <View>
          {renderStrands(items.length)}
          <NextMomentRow onPress={onAdd} />
        </View>
      }
      contentContainerStyle={contentStyle}
    />
  );
});

const styles = StyleSheet.create({
  year: {
    marginLeft: TIMELINE_WIDTH + spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
});
