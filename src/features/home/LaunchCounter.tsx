import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CoupleData } from '../../domain/recordData';
import { useSetting } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { useNow } from '../../hooks/useTime';
import { HOME_HEADER_HEIGHT } from '../../theme/tokens';
import { CounterFace } from './CounterFace';
import { CounterRing } from './CounterRing';
import { getCounterText } from './counterText';
import { SceneBackdrop } from './SceneBackdrop';

/** Home's counter at its position on Home. It must use neither the router nor Reanimated. */
export function LaunchCounter({ couple }: { couple: CoupleData }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + HOME_HEADER_HEIGHT;
  const unit = useSetting('counterUnit');
  const text = getCounterText(unit, { couple, now: useNow(), t, formatter: useFormatter() });
  return (
    <View
      testID="launch-counter"
      aria-hidden
      style={[StyleSheet.absoluteFill, { paddingTop, backgroundColor: colors.background }]}
    >
      <View>
        <SceneBackdrop />
        <CounterRing startDate={couple.startDate}>
          <CounterFace unit={unit} {...text} />
        </CounterRing>
      </View>
    </View>
  );
}
