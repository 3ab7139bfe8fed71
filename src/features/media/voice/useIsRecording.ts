import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/useRuntime';

export function useIsRecording(): boolean {
  return useStore(useRuntime().media.composer, ({ status }) => status === 'recording');
}
