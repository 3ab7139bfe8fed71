import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { registerBackgroundHandlers } from '../../src/adapters/backgroundHandlers';
import { createDeviceServices } from '../../src/adapters/deviceServices';
import { DevApp } from '../DevApp';
import { createDevRuntime } from '../devRuntime';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { DevPanel } from './DevPanel';

/** By default, the emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_EMULATOR_HOST ?? metroHost ?? LOOPBACK_HOST;
}

const devRuntime = createDevRuntime({
  services: createDeviceServices(),
  settingsStorage: SecureStore,
  emulatorHost: getEmulatorHost(),
});

registerBackgroundHandlers(devRuntime.runtime);
registerRootComponent(() => (
  <>
    <DevApp {...devRuntime} />
    <DevPanel controls={devRuntime.controls} />
  </>
));
