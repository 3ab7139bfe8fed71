import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { FeedItem } from '../../../domain/feed';
import type { Flower } from '../../../domain/records';
import { spacing } from '../../../theme/tokens';
import { MediaBubble } from '../../media/MediaBubble';
import { FlowerNoteSheet } from '../flowers/FlowerNoteSheet';
import { EmptyFeed } from './EmptyFeed';
import { FlowerBubble } from './FlowerBubble';
import { NudgeBubble } from './NudgeBubble';
import { useFeed } from './useFeed';

interface FeedProps {
  header: ReactElement;
  listRef: Ref<FlashListRef<FeedItem>>;
}

/** The newest item is first, so that it is visible together with `header`. */
export function Feed({ header, listRef }: FeedProps) {
  const items = useFeed();
  const [openFlower, setOpenFlower] = useState<Flower | null>(null);

  function renderBubble({ record, recordIds, isUnsent }: FeedItem) {
    switch (record.type) {
      case 'nudge':
        return <NudgeBubble nudge={record} recordIds={recordIds} isUnsent={isUnsent} />;
      case 'flower':
        return <FlowerBubble flower={record} onPress={() => setOpenFlower(record)} />;
      case 'ephemeral':
        return <MediaBubble key={record.id} media={record} />;
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ record }) => record.type}
        renderItem={({ item }) => renderBubble(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyFeed}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {openFlower && <FlowerNoteSheet flower={openFlower} onClose={() => setOpenFlower(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
});
