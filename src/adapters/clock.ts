import { getCalendars } from 'expo-localization';
import { IANAZone, SystemZone } from 'luxon';
import { AppState } from 'react-native';
import type { Clock } from '../services/Clock';

export const clock: Clock = {
  getNowMs: () => Date.now(),

  getTimeZone() {
    // Read first: on iOS, Hermes can reject the device's zone, such as Asia/Kolkata, until it has
    // reported that zone itself, and luxon caches the rejection.
    const engineTimeZone = SystemZone.instance.name;
    // Hermes caches its own zone at launch, so the operating system's name takes precedence.
    const { timeZone } = getCalendars()[0];
    return timeZone && IANAZone.create(timeZone).isValid ? timeZone : engineTimeZone;
  },

  subscribeToChanges(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
