import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** A virtualised list for a `Sheet` with `isScrollable={false}`. At its top, it drags the sheet. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={ScrollComponent}
      {...props}
    />
  );
}
