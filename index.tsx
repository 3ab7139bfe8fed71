import { registerRootComponent } from 'expo';
import { registerBackgroundHandlers } from './src/adapters/backgroundHandlers';
import { createDeviceServices } from './src/adapters/deviceServices';
import { createBackendLoader } from './src/api/backendLoader';
import { AppRoot } from './src/AppRoot';
import { createAppRuntime } from './src/runtime/appRuntime';

const runtime = createAppRuntime({ ...createDeviceServices(), loadBackend: createBackendLoader() });

registerBackgroundHandlers(runtime);
registerRootComponent(() => <AppRoot runtime={runtime} />);
