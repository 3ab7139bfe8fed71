import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { PairingOverlay } from '../pairing/PairingOverlay';
import { PartnerOverlays } from '../partner/PartnerOverlays';
import { NotificationTapHandler } from '../reminders/NotificationTapHandler';

/** Listeners and notices that apply on every screen. */
export function RootOverlays() {
  return (
    <>
      <NotificationTapHandler />
      <AfterFirstFrame
        render={() => (
          <>
            <PairingOverlay />
            <PartnerOverlays />
          </>
        )}
      />
    </>
  );
}
