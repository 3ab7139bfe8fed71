import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export interface DisplayOverrides {
  textScale?: number;
  insets?: EdgeInsets;
}

/** Lets an entry point replace the values that the operating system reports. */
export const DisplayOverridesContext = createContext<DisplayOverrides>({});
