import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/adapters/deviceServices';
import { AppRoot } from './src/AppRoot';
import { createAppRuntime } from './src/runtime/appRuntime';

const runtime = createAppRuntime({ ...createDeviceServices(), loadBackend: null });

registerRootComponent(() => <AppRoot runtime={runtime} />);
