import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { motion } from '../../theme/tokens';
import { useSheetStack, type SheetEntry } from './sheetStack';

/** Keeps a `BottomSheet` in step with its entry, and handles Android's back button. */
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

  // A sheet that stays mounted after a drag has declined to close, so it returns.
  useEffect(() => {
    if (dragCloseCount > 0 && status === 'open') sheetRef.current?.expand();
  }, [dragCloseCount, status]);

  useEffect(() => {
    if (isTopmost) AccessibilityInfo.announceForAccessibility(title);
  }, [isTopmost, title]);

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
