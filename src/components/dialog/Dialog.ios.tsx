import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DialogProps } from './DialogProps';

/**
 * Fills its parent, so mount it at the root. iOS cannot present a `Modal` while the camera, a picker
 * or the share sheet is open, and the unpresented `Modal` then blocks every touch.
 */
export function Dialog({ label, onRequestClose, children }: DialogProps) {
  useAnnouncement(label);

  return (
    <View
      role="dialog"
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
