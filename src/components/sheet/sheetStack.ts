import { createContext, useContext, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../store/Observable';

export interface SheetContent {
  title: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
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
interface SheetStack extends Observable<readonly SheetEntry[]> {
  upsertSheet: (entry: SheetEntry) => void;
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

export function createSheetStack(): SheetStack {
  const { setState, ...observable } = createStore<readonly SheetEntry[]>(() => []);
  // Replacing a value keeps its position in a `Map`.
  const entriesById = new Map<string, SheetEntry>();

  function upsertSheet(entry: SheetEntry): void {
    entriesById.set(entry.id, entry);
    setState([...entriesById.values()], true);
  }

  function closeSheet(id: string): void {
    const entry = entriesById.get(id);
    if (entry) upsertSheet({ ...entry, status: 'closing' });
  }

  function removeSheet(id: string): void {
    entriesById.delete(id);
    setState([...entriesById.values()], true);
  }

  return { ...observable, upsertSheet, closeSheet, removeSheet };
}

/** The status of the enclosing sheet. A sheet's content cannot read its screen's focus. */
export const ParentSheetStatusContext = createContext<SheetEntry['status'] | null>(null);

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('useSheetStack was called outside SheetHost');
  return stack;
}
