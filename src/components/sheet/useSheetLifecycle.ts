import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { motion } from '../../theme/tokens';
import { useSheetStack, type SheetEntry } from './sheetStack';

/** Synchronises a `BottomSheet` with its entry, and handles Android's back button. */
export function useSheetLifecycle(
  { id, title, status, onRequestClose }: SheetEntry,
  isTopmost: boolean,
) {
  const stack = useSheetStack();
  const sheetRef = useRef<BottomSheet>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);

  useEffect(() => {
    if (status !== 'closing') return;
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => stack.removeSheet(id), motion.normalMs);
    return () => clearTimeout(timer);
  }, [stack, id, status]);

  // Reopens a sheet that was dragged closed, if `onRequestClose` left it mounted.
  useEffect(() => {
    if (dragCloseCount > 0 && status === 'open') sheetRef.current?.expand();
  }, [dragCloseCount, status]);

  useAnnouncement(isTopmost ? title : undefined);

  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onRequestClose]);

  function requestCloseAfterDrag(): void {
    if (status !== 'open') return;
    onRequestClose();
    setDragCloseCount((count) => count + 1);
  }

  return { sheetRef, requestCloseAfterDrag };
}
