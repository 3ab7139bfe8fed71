import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { MediaFailure } from '../../runtime/media/mediaFailure';
import { openPremium } from '../premium/openPremium';

/** Conditions that the user can change. Any other failure is shown as an error. */
const WARNING_ICONS: Partial<Record<MediaFailure, LucideIcon>> = {
  cameraDenied: CameraOff,
  microphoneDenied: MicOff,
  offline: WifiOff,
  premiumRequired: Lock,
};

interface FailureNoticeProps {
  failure: MediaFailure;
  onDismiss?: () => void;
}

export function FailureNotice({ failure, onDismiss }: FailureNoticeProps) {
  const { t } = useTranslation();
  const openSettings = useAction(useRuntime().services.links.openSystemSettings);
  const message = t(`media.failures.${failure}`);
  const warningIcon = WARNING_ICONS[failure];

  function getAction() {
    switch (failure) {
      case 'cameraDenied':
      case 'microphoneDenied':
        return { label: t('common.openSettings'), onPress: () => openSettings.run() };
      case 'premiumRequired':
        return { label: t('media.seePremium'), onPress: openPremium };
      default:
        return undefined;
    }
  }

  return (
    <Notice
      icon={warningIcon ?? CircleAlert}
      tone={warningIcon ? 'warning' : 'danger'}
      message={message}
      action={getAction()}
      onDismiss={onDismiss}
    />
  );
}
