// On iOS, Metro resolves Dialog.ios.tsx instead.
import { Modal } from 'react-native';
import type { DialogProps } from './DialogProps';

/** A transparent modal layer that fills the screen. */
export function Dialog({ label, onRequestClose, children }: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
