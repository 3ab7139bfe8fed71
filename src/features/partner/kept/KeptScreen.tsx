import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { KeptItem } from '../../../domain/keptItems';
import { useAreRecordsLoaded } from '../../../hooks/useAppStore';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { KeptCard } from './KeptCard';
import { RemoveKeptItemSheet } from './RemoveKeptItemSheet';
import { useKeptItems } from './useKeptItems';

export function KeptScreen() {
  const { t } = useTranslation();
  const items = useKeptItems();
  const isEmpty = useAreRecordsLoaded() && items.length === 0;
  const contentStyle = useListContentStyle();
  const [itemToRemove, setItemToRemove] = useState<KeptItem | null>(null);
  const header = (
    <ScreenHeader
      navigation="back"
      title={t('partner.kept.title')}
      subtitle={t('partner.kept.subtitle')}
    />
  );

  return (
    <>
      <Screen header={header} isScrollable={isEmpty}>
        {isEmpty ? (
          <EmptyState
            icon={Bookmark}
            title={t('partner.kept.emptyTitle')}
            message={t('partner.kept.emptyMessage')}
          />
        ) : (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            getItemType={({ data }) => data.kind}
            renderItem={({ item }) => (
              <KeptCard item={item} onRemove={() => setItemToRemove(item)} />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
          />
        )}
      </Screen>
      {itemToRemove && (
        <RemoveKeptItemSheet item={itemToRemove} onClose={() => setItemToRemove(null)} />
      )}
    </>
  );
}
