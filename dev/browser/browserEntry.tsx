import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { DevApp } from '../DevApp';
import { createDevRuntime } from '../devRuntime';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { createBrowserServices } from './browserServices';
import { getDeviceInsets } from './deviceInsets';
import { addSansSerifFallback } from './fontFallback';
import { withMacrotaskYield } from './macrotaskStorage';
import { createBrowserNotifications } from './notifications';
import { connectToPreviewPage } from './previewConnection';
import { createSimulatedLinks } from './simulatedLinks';

const services = createBrowserServices();
const links = createSimulatedLinks(location);
const notifications = createBrowserNotifications();
const devRuntime = createDevRuntime({
  services: { ...services, links, notifications, storage: withMacrotaskYield(services.storage) },
  settingsStorage: localStorage,
  emulatorHost: LOOPBACK_HOST,
});
const insets = getDeviceInsets(window.innerHeight);

window.twoglow = {
  ...devRuntime,
  notifications,
  navigateTo: (path) => router.navigate(path),
  openLink: links.openLink,
};
if (window.parent !== window) connectToPreviewPage(window.twoglow);

addSansSerifFallback();
registerRootComponent(() => <DevApp {...devRuntime} insets={insets} />);
