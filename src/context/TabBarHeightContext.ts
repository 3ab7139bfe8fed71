import { createContext } from 'react';

/** Includes the bottom safe-area inset. `null` outside the tabs. */
export const TabBarHeightContext = createContext<number | null>(null);
