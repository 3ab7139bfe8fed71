import { base64 } from '@scure/base';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { MediaContent } from '../../runtime/media/MediaContent';
import { useIsAppActive } from './useIsAppActive';

const BACKDROP_BLUR_RADIUS = 40;

interface PhotoProps {
  content: MediaContent;
  label: string;
  /** `contain` shows the whole photo, over a blurred copy that fills the frame. */
  fit?: 'contain' | 'cover';
  onLoad?: () => void;
  onError?: () => void;
  style: StyleProp<ViewStyle>;
}

/** A data URI with no cache keeps the plaintext off the disk. */
export function Photo({ content, label, fit = 'contain', onLoad, onError, style }: PhotoProps) {
  const { colors } = useTheme();
  const isAppActive = useIsAppActive();
  const source = useMemo(
    () => ({ uri: `data:${content.mimeType};base64,${base64.encode(content.bytes)}` }),
    [content],
  );
  const frameStyle = [styles.frame, { backgroundColor: colors.background }, style];

  if (!isAppActive) return <View style={frameStyle} />;
  return (
    <View style={frameStyle}>
      {fit === 'contain' && (
        <View aria-hidden style={styles.backdrop}>
          <Image
            source={source}
            cachePolicy="none"
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={styles.image}
          />
        </View>
      )}
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        cachePolicy="none"
        contentFit={fit}
        onLoad={onLoad}
        onError={onError}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  // The blur fades at the edges, which this moves out of the frame.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.55 },
  image: { flex: 1 },
});
