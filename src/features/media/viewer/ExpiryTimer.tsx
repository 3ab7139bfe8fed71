import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../../domain/durations';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatTimer } from '../formatTimer';
import { Pill } from './Pill';

/** The digits differ in width, and the pill must not resize every second. */
export const TIMER_WIDTH = 104;

export function ExpiryTimer({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const remainingMs = Math.max(0, expiresAt - nowMs);
  const time = formatTimer(remainingMs / SECOND_MS);
  return (
    <Pill
      accessible
      role="timer"
      aria-label={t('media.snap.timeLeft', { time })}
      icon={Timer}
      text={time}
      tone={remainingMs <= MINUTE_MS ? 'highlight' : 'default'}
      style={styles.timer}
    />
  );
}

const styles = StyleSheet.create({
  timer: { minWidth: TIMER_WIDTH, justifyContent: 'flex-start' },
});
