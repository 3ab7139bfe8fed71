import type { DevRuntime } from '../devRuntime';
import type { BrowserNotifications } from './notifications';

/** What the preview page, Playwright and the browser console can do to a simulated device. */
export interface AutomationApi extends DevRuntime {
  notifications: BrowserNotifications;
  navigateTo: (path: string) => void;
  openLink: (url: string) => void;
}

declare global {
  interface Window {
    twoglow: AutomationApi;
  }
}
