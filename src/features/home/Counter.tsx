import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SpringPressable } from '../../components/SpringPressable';
import { getNextCounterUnit, type CounterUnit } from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import { useFormatter } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useNow } from '../../hooks/useTime';
import { radius } from '../../theme/tokens';
import { CounterFace } from './CounterFace';
import { CounterRing } from './CounterRing';
import { formatCounterLabel, getCounterText } from './counterText';

interface CounterProps {
  couple: CoupleData;
  onUnitChange?: (unit: CounterUnit) => void;
}

export function Counter({ couple, onUnitChange }: CounterProps) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  // The unit is local state, so that a tap does not wait for storage.
  const [unit, setUnit] = useState(store.settings.getState().counterUnit);
  const sources = { couple, now: useNow(), t, formatter: useFormatter() };
  const text = getCounterText(unit, sources);

  function showNextUnit(): void {
    const nextUnit = getNextCounterUnit(unit);
    setUnit(nextUnit);
    AccessibilityInfo.announceForAccessibility(
      formatCounterLabel(getCounterText(nextUnit, sources)),
    );
    onUnitChange?.(nextUnit);
  }

  return (
    <CounterRing startDate={couple.startDate}>
      <SpringPressable
        testID="counter"
        aria-label={formatCounterLabel(text)}
        accessibilityHint={t('home.counter.hint')}
        haptic="selection"
        onPress={showNextUnit}
        style={styles.counter}
      >
        <CounterFace unit={unit} {...text} />
      </SpringPressable>
    </CounterRing>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, borderRadius: radius.pill },
});
