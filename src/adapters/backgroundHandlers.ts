import type { AppRuntime } from '../runtime/appRuntime';
import { runBackgroundRefresh } from '../runtime/backgroundRefresh';
import { defineBackgroundTask } from './backgroundScheduler';
import { registerAndroidWidgetHandler } from './widgets/androidWidgetHandler';

/** Call it at an entry's module scope: the system can start either handler without any screen. */
export function registerBackgroundHandlers(runtime: AppRuntime): void {
  defineBackgroundTask(() => runBackgroundRefresh(runtime));
  registerAndroidWidgetHandler(runtime.widgets);
}
