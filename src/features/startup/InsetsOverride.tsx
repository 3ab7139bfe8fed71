import { useContext, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DisplayOverridesContext } from '../../context/DisplayOverridesContext';

/** Replaces the insets of the nearest `SafeAreaProvider` with the entry point's, if it gave any. */
export function InsetsOverride({ children }: PropsWithChildren) {
  const deviceInsets = useSafeAreaInsets();
  const { insets = deviceInsets } = useContext(DisplayOverridesContext);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
