import { useIsFocused } from 'expo-router';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { ParentSheetStatusContext, useSheetStack, type SheetEntry } from './sheetStack';

/** Shows a sheet in `SheetHost`, above every screen, for as long as it is mounted. */
export function SheetPortal(props: Omit<SheetEntry, 'id' | 'status'>) {
  const id = useId();
  const stack = useSheetStack();
  const isParentHidden = useContext(ParentSheetStatusContext) === 'hidden';
  const status = useIsFocused() && !isParentHidden ? 'open' : 'hidden';

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      stack.closeSheet(id);
    };
  }, [stack, id]);

  useLayoutEffect(() => {
    stack.upsertSheet({ ...props, id, status });
  }, [stack, id, props, status]);

  return null;
}
