import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { useTheme } from '../../hooks/useTheme';
import { drawRing, RING_BOUNDS } from '../../theme/art/ring';

interface CountdownRingProps {
  progress: number;
  size: number;
  children: ReactNode;
}

export function CountdownRing({ progress, size, children }: CountdownRingProps) {
  const theme = useTheme();
  const shapes = useMemo(() => drawRing(theme, progress), [theme, progress]);
  return (
    <View>
      <Drawing shapes={shapes} bounds={RING_BOUNDS} width={size} />
      <View accessible style={[StyleSheet.absoluteFill, styles.content]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
