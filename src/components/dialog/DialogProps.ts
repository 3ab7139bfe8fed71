import type { ReactNode } from 'react';

export interface DialogProps {
  label: string;
  /** Called for Android's back button and for VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}
