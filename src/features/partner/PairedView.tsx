import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Screen } from '../../components/Screen';
import type { FeedItem } from '../../domain/feed';
import { useAreRecordsLoaded } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../hooks/useRuntime';
import { OfflineBanner } from '../pairing/OfflineBanner';
import { Composer } from './composer/Composer';
import { Feed } from './feed/Feed';
import { FeedHeader } from './FeedHeader';
import { PartnerHeader } from './PartnerHeader';
import { useUnreadCount } from './useUnreadCount';

export function PairedView() {
  const { notifier } = useRuntime();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const areRecordsLoaded = useAreRecordsLoaded();
  const isVisible = useIsScreenVisible();
  const unreadCount = useUnreadCount();

  useEffect(() => {
    if (unreadCount === 0) return;
    if (isVisible) notifier.markAllAsRead();
    // While the tab is hidden, it scrolls to where the user will look for the new item.
    else listRef.current?.scrollToTop();
  }, [isVisible, unreadCount, notifier]);

  return (
    <Screen
      isScrollable={false}
      header={<PartnerHeader />}
      footer={
        <>
          <OfflineBanner />
          <Composer onNoteSent={() => listRef.current?.scrollToTop({ animated: true })} />
        </>
      }
    >
      {areRecordsLoaded && <Feed header={<FeedHeader />} listRef={listRef} />}
    </Screen>
  );
}
