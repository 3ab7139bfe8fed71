import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SheetFrame } from './SheetFrame';
import { createSheetStack, ParentSheetStatusContext, SheetStackContext } from './sheetStack';

/** Draws the mounted sheets over `children`. Screen readers reach only the topmost layer. */
export function SheetHost({ children }: PropsWithChildren) {
  const [stack] = useState(createSheetStack);
  const entries = useStore(stack);
  const topmostEntry = entries.findLast((entry) => entry.status === 'open');
  return (
    <SheetStackContext value={stack}>
      <View style={styles.container}>
        <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.container}>
          {children}
        </View>
        {entries.map((entry) => (
          <ParentSheetStatusContext key={entry.id} value={entry.status}>
            <SheetFrame entry={entry} isTopmost={entry === topmostEntry} />
          </ParentSheetStatusContext>
        ))}
      </View>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
