import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useReminderStatus } from './useReminderStatus';

export function NotificationsDeniedNotice() {
  const { t } = useTranslation();
  const openSystemSettings = useAction(useRuntime().services.links.openSystemSettings);
  if (useReminderStatus() !== 'blocked') return null;
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      message={t('reminders.denied.message')}
      action={{ label: t('reminders.denied.action'), onPress: openSystemSettings.run }}
    />
  );
}
