import { base64 } from '@scure/base';
import { Image, type ImageLoadEventData } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MediaContent } from '../../runtime/media/MediaContent';
import { radius } from '../../theme/tokens';
import { useIsAppActive } from './useIsAppActive';

const BACKDROP_BLUR_RADIUS = 40;

interface PhotoProps {
  content: MediaContent;
  label: string;
  fit?: 'contain' | 'cover';
  /** Fills the rest of the frame with a blurred copy. */
  hasBackdrop?: boolean;
  onLoad?: () => void;
  onError?: () => void;
  style: StyleProp<ViewStyle>;
}

/** A data URI with no cache keeps the plaintext off the disk. */
export function Photo({
  content,
  label,
  fit = 'contain',
  hasBackdrop = false,
  onLoad,
  onError,
  style,
}: PhotoProps) {
  const isAppActive = useIsAppActive();
  const [frameSize, measureFrame] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState(0);
  const source = useMemo(
    () => ({ uri: `data:${content.mimeType};base64,${base64.encode(content.bytes)}` }),
    [content],
  );
  // The image view takes the photo's own shape, so that the rounded corners are the photo's.
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  const shape = fit === 'contain' && width > 0 ? { width, aspectRatio } : StyleSheet.absoluteFill;

  function reportLoad({ source: size }: ImageLoadEventData): void {
    // A resized view loads again, at a size whose rounding must not resize it once more.
    if (aspectRatio === 0) setAspectRatio(size.width / size.height);
    onLoad?.();
  }

  return (
    <View onLayout={measureFrame} style={[styles.frame, style]}>
      {isAppActive && hasBackdrop && (
        <View aria-hidden style={styles.backdrop}>
          <Image
            source={source}
            cachePolicy="none"
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {isAppActive && (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          cachePolicy="none"
          contentFit={fit}
          onLoad={reportLoad}
          onError={onError}
          style={[shape, styles.image]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The blur fades at the edges, which this moves out of the frame.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.55 },
  image: { borderRadius: radius.lg },
});
