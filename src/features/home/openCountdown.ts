import { router } from 'expo-router';
import { getCountdownPath } from '../../domain/countdownPath';
import type { CountdownTarget } from '../../domain/countdownTargets';

export function openCountdown(target: CountdownTarget): void {
  router.navigate(getCountdownPath(target.id));
}
