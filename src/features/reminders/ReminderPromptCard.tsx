import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** Offers reminders until the user dismisses it or answers the permission prompt. */
export function ReminderPromptCard() {
  const { t } = useTranslation();
  const { store, reminders } = useRuntime();
  const showToast = useToast();
  const isDismissed = useSetting('isReminderPromptDismissed');
  const hasRequestedPermission = useSetting('hasRequestedNotificationPermission');
  const dismissPrompt = useAction(() => store.updateSettings({ isReminderPromptDismissed: true }));
  const enableReminders = useAction(reminders.enableReminders, {
    onSuccess(permission) {
      if (permission === 'granted') showToast(t('reminders.prompt.enabled'));
      else showToast(t('reminders.prompt.refused'), 'error');
    },
  });

  if (isDismissed || hasRequestedPermission) return null;
  return (
    <Notice
      icon={BellRing}
      message={t('reminders.prompt.message')}
      action={{ label: t('reminders.prompt.action'), onPress: enableReminders.run }}
      onDismiss={dismissPrompt.run}
    />
  );
}
