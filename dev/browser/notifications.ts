import { createStore } from 'zustand/vanilla';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../src/services/Notifications';
import type { Observable } from '../../src/store/Observable';

const NOTIFICATIONS_STORAGE_KEY = 'dev:notifications';

export interface NotificationsState {
  permission: NotificationPermission;
  requestCount: number;
  scheduled: ScheduledNotification[];
  presented: LocalNotification[];
}

export interface BrowserNotifications extends Notifications {
  state: Observable<NotificationsState>;
  /** Simulates a change in the system settings. */
  setPermission: (permission: NotificationPermission) => void;
  /** Simulates a tap on the scheduled or presented notification with `id`. */
  tapNotification: (id: string) => void;
}

function readState(): NotificationsState {
  const json = localStorage.getItem(NOTIFICATIONS_STORAGE_KEY) ?? '{}';
  const storedState = JSON.parse(json) as Partial<NotificationsState>;
  return {
    permission: 'undetermined',
    requestCount: 0,
    scheduled: [],
    presented: [],
    ...storedState,
  };
}

function omitId<Item extends LocalNotification>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** A notification centre in `localStorage`. Its permission prompt is always accepted. */
export function createBrowserNotifications(): BrowserNotifications {
  const state = createStore(readState);
  const tapListeners = new Set<(path: string) => void>();
  state.subscribe((value) =>
    localStorage.setItem(NOTIFICATIONS_STORAGE_KEY, JSON.stringify(value)),
  );

  function updateState(getFields: (value: NotificationsState) => Partial<NotificationsState>) {
    state.setState(getFields);
    return Promise.resolve();
  }

  return {
    state,
    setPermission: (permission) => state.setState({ permission }),
    tapNotification(id) {
      const { scheduled, presented } = state.getState();
      const notification = [...presented, ...scheduled].find((item) => item.id === id);
      if (!notification) throw new RangeError(`No notification has id ${id}`);
      state.setState({ presented: omitId(presented, id) });
      tapListeners.forEach((listener) => listener(notification.path));
    },

    configureChannels: () => Promise.resolve(),
    getPermission: () => Promise.resolve(state.getState().permission),
    async requestPermission() {
      await updateState(({ permission, requestCount }) => ({
        permission: permission === 'undetermined' ? 'granted' : permission,
        requestCount: requestCount + 1,
      }));
      return state.getState().permission;
    },
    listScheduledNotifications: () => Promise.resolve(state.getState().scheduled),
    scheduleNotification: (item) =>
      updateState(({ scheduled }) => ({ scheduled: [...omitId(scheduled, item.id), item] })),
    cancelNotification: (id) =>
      updateState(({ scheduled }) => ({ scheduled: omitId(scheduled, id) })),
    presentNotification: (item) =>
      updateState(({ permission, presented }) =>
        permission === 'granted' ? { presented: [...omitId(presented, item.id), item] } : {},
      ),
    dismissAllNotifications: () => updateState(() => ({ presented: [] })),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
