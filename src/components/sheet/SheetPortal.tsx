import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSheetStack, type SheetEntry } from './sheetStack';

/** Shows a sheet in `SheetHost`, above every screen, for as long as it is mounted. */
export function SheetPortal(props: Omit<SheetEntry, 'id' | 'status'>) {
  const id = useId();
  const stack = useSheetStack();
  const isScreenFocused = useIsFocused();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      stack.closeSheet(id);
    };
  }, [stack, id]);

  useLayoutEffect(() => {
    stack.upsertSheet({ ...props, id, status: isScreenFocused ? 'open' : 'hidden' });
  }, [stack, id, props, isScreenFocused]);

  return null;
}
