import type { LocalNotification } from '../../src/services/Notifications';
import type { ControlButton, ControlGroup } from '../controls/controlGroups';

/** What a device's frame posts to the preview page after each change. */
export interface DeviceState {
  groups: ControlGroup<Omit<ControlButton, 'runAction'>>[];
  notifications: LocalNotification[];
}

/** What the preview page posts to a device's frame. */
export type DeviceCommand =
  | { type: 'pressButton'; label: string }
  | { type: 'openLink'; url: string }
  | { type: 'tapNotification'; id: string }
  | { type: 'restartApp' };
