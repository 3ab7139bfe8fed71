import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastProvider } from '../../components/ToastProvider';

/** The contexts that every screen needs and the launch counter does not. They evaluate Reanimated. */
export function InteractionProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ToastProvider>{children}</ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
