import { createContext, useContext, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../store/Observable';

export interface SheetContent {
  title: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  headerTrailing?: ReactNode;
  /** When false, the sheet has full height and `children` fill it without padding. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export interface SheetEntry extends SheetContent {
  id: string;
  /** A sheet is `hidden`, with its state kept, while another screen covers its own. */
  status: 'open' | 'hidden' | 'closing';
  onRequestClose: () => void;
}

/** The mounted sheets, from bottom to top. */
export interface SheetStack extends Observable<readonly SheetEntry[]> {
  upsertSheet: (entry: SheetEntry) => void;
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

export function createSheetStack(): SheetStack {
  const { setState, ...observable } = createStore<readonly SheetEntry[]>(() => []);

  function updateSheet(id: string, fields: Partial<SheetEntry>): void {
    setState(
      (entries) => entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)),
      true,
    );
  }

  return {
    ...observable,
    upsertSheet(entry) {
      const entries = observable.getState();
      const isMounted = entries.some(({ id }) => id === entry.id);
      setState(
        isMounted
          ? entries.map((other) => (other.id === entry.id ? entry : other))
          : [...entries, entry],
        true,
      );
    },
    closeSheet: (id) => updateSheet(id, { status: 'closing' }),
    removeSheet: (id) => setState((entries) => entries.filter((entry) => entry.id !== id), true),
  };
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('useSheetStack was called outside SheetHost');
  return stack;
}
