import { listControlGroups } from '../controls/controlGroups';
import type { DeviceCommand, DeviceState } from '../preview/messages';
import { PREVIEW_PORT } from '../preview/ports';
import type { AutomationApi } from './automationApi';

function runCommand({ controls, notifications, openLink }: AutomationApi, command: DeviceCommand) {
  switch (command.type) {
    case 'pressButton':
      return listControlGroups(controls)
        .flatMap(({ buttons }) => buttons)
        .find(({ label }) => label === command.label)
        ?.runAction();
    case 'openLink':
      return openLink(command.url);
    case 'tapNotification':
      return notifications.tapNotification(command.id);
    case 'restartApp':
      return location.replace('/');
  }
}

function getDeviceState({ controls, notifications }: AutomationApi): DeviceState {
  return {
    groups: listControlGroups(controls).map(({ title, buttons }) => ({
      title,
      buttons: buttons.map(({ label, isSelected }) => ({ label, isSelected })),
    })),
    notifications: notifications.state.getState().presented,
  };
}

/** Lets the preview page, which has another origin, draw and operate this device's controls. */
export function connectToPreviewPage(api: AutomationApi): void {
  const previewOrigin = `http://${location.hostname}:${PREVIEW_PORT}`;
  const postState = () => window.parent.postMessage(getDeviceState(api), previewOrigin);

  window.addEventListener('message', ({ origin, data }: MessageEvent<DeviceCommand>) => {
    if (origin === previewOrigin) runCommand(api, data);
  });
  api.controls.settings.subscribe(postState);
  api.notifications.state.subscribe(postState);
  postState();
}
