import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import type { PlayerState } from '../../../runtime/media/voicePlayer';
import { iconSize, radius } from '../../../theme/tokens';

const SIZE = 40;

export function PlayIndicator({ status }: Pick<PlayerState, 'status'>) {
  const { accent, accentForeground } = useTheme().colors;
  const Icon = status === 'playing' ? Pause : Play;
  return (
    <View style={[styles.circle, { backgroundColor: accent }]}>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={accentForeground} />
      ) : (
        <Icon size={iconSize.sm} color={accentForeground} fill={accentForeground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
