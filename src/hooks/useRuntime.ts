import { useContext } from 'react';
import { RuntimeContext } from '../context/RuntimeContext';
import type { AppRuntime } from '../runtime/appRuntime';

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
