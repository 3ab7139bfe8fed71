import { useStore } from 'zustand';
import { useSetting } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';

/** `blocked` means that reminders are on, but the system does not allow notifications. */
export type ReminderStatus = 'off' | 'on' | 'blocked';

export function useReminderStatus(): ReminderStatus {
  const permission = useStore(useRuntime().reminders.permission);
  const isEnabled = useSetting('areRemindersEnabled');
  if (!isEnabled) return 'off';
  return permission === null || permission === 'granted' ? 'on' : 'blocked';
}
