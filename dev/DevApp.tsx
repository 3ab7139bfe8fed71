import { useMemo } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppRoot } from '../src/AppRoot';
import { DisplayOverridesContext } from '../src/context/DisplayOverridesContext';
import type { DevRuntime } from './devRuntime';

interface DevAppProps extends DevRuntime {
  /** Replaces the platform's safe area. */
  insets?: EdgeInsets;
}

export function DevApp({ runtime, controls, insets }: DevAppProps) {
  const textScale = useStore(controls.settings, (state) => state.fontScale);
  const overrides = useMemo(() => ({ textScale, insets }), [textScale, insets]);

  return (
    <DisplayOverridesContext value={overrides}>
      <AppRoot runtime={runtime} />
    </DisplayOverridesContext>
  );
}
