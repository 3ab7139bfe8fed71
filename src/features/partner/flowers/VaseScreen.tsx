import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Flower2 from 'lucide-react-native/icons/flower-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Bouquet } from '../../../components/flowers/Bouquet';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppStore, useAreRecordsLoaded, useRecord } from '../../../hooks/useAppStore';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { selectIsPaired } from '../../../store/selectors';
import { FlowerNoteSheet } from './FlowerNoteSheet';
import { FlowerRow } from './FlowerRow';
import { InteractiveBouquet } from './InteractiveBouquet';
import { SendFlowerSheet } from './SendFlowerSheet';
import { useFlowers } from './useFlowers';

/** The selection is a route parameter, so that a notification can open one flower. */
function selectFlower(flowerId: string | undefined): void {
  router.setParams({ flowerId });
}

export function VaseScreen() {
  const { t } = useTranslation();
  const { flowerId } = useLocalSearchParams<{ flowerId?: string }>();
  const selectedFlower = useRecord('flower', flowerId);
  const flowers = useFlowers();
  const isPaired = useAppStore(selectIsPaired);
  const contentStyle = useListContentStyle();
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  const hasFlowers = flowers.length > 0;
  const isEmpty = useAreRecordsLoaded() && !hasFlowers;
  const subtitle = hasFlowers ? t('partner.vase.flowerCount', { count: flowers.length }) : '';

  return (
    <>
      <Screen
        isScrollable={!hasFlowers}
        header={
          <ScreenHeader navigation="back" title={t('partner.vase.title')} subtitle={subtitle} />
        }
        footer={
          isPaired && (
            <Button
              icon={Flower2}
              label={t('partner.flowers.send')}
              onPress={() => setIsSendSheetOpen(true)}
            />
          )
        }
      >
        {hasFlowers && (
          <FlashList
            data={flowers}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <FlowerRow flower={item} onPress={() => selectFlower(item.id)} />
            )}
            ListHeaderComponent={<InteractiveBouquet flowers={flowers} onSelect={selectFlower} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
          />
        )}
        {isEmpty && (
          <EmptyState
            art={<Bouquet flowers={[]} size={220} />}
            title={t('partner.vase.emptyTitle')}
            message={t('partner.vase.emptyMessage')}
          />
        )}
      </Screen>
      {selectedFlower && (
        <FlowerNoteSheet flower={selectedFlower} onClose={() => selectFlower(undefined)} />
      )}
      {isSendSheetOpen && <SendFlowerSheet onClose={() => setIsSendSheetOpen(false)} />}
    </>
  );
}
