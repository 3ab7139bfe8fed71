import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/adapters/deviceServices';
import { registerAndroidWidgetHandler } from './src/adapters/widgets/androidWidgetHandler';
import { AppRoot } from './src/AppRoot';
import { createAppRuntime } from './src/runtime/appRuntime';

const runtime = createAppRuntime({ ...createDeviceServices(), loadBackend: null });

registerAndroidWidgetHandler(runtime.widgets);
registerRootComponent(() => <AppRoot runtime={runtime} />);
