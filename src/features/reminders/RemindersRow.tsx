import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';

export function RemindersRow() {
  const { t } = useTranslation();
  const { store, reminders } = useRuntime();
  const isEnabled = useSetting('areRemindersEnabled');
  const setEnabled = useAction(async (shouldEnable: boolean) => {
    if (shouldEnable) await reminders.enableReminders();
    else await store.updateSettings({ areRemindersEnabled: false });
  });
  return (
    <SwitchRow
      icon={Bell}
      label={t('reminders.label')}
      value={isEnabled}
      onChange={setEnabled.run}
    />
  );
}
