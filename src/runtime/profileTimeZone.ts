import { observeInputs } from '../async/subscriptions';
import type { Unsubscribe } from '../services/Unsubscribe';
import { saveOwnProfile } from '../store/coupleActions';
import { selectOwnProfile } from '../store/selectors';
import type { RuntimeCore } from './runtimeCore';

/** Keeps the profile's time zone equal to the device's, so the partner sees the right local time. */
export function startProfileTimeZoneUpdates({ services, store, time }: RuntimeCore): Unsubscribe {
  return observeInputs([time], services.clock.getTimeZone, (timeZone) => {
    const profile = selectOwnProfile(store);
    if (!profile || profile.data.timeZone === timeZone) return;
    saveOwnProfile(store, { timeZone }).catch((error: unknown) =>
      services.logger.logError('Failed to save the profile timeZone', error),
    );
  });
}
