import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Uses a message, because browsers delay nested timers by 4 ms. */
function waitForMacrotask(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/**
 * On a device, each AsyncStorage call crosses to a native thread, so React can render meanwhile.
 * In a browser it is synchronous, and a chain of calls would block rendering until its end.
 */
export function withMacrotaskYield(storage: KeyValueStorage): KeyValueStorage {
  return {
    listKeys: () => waitForMacrotask().then(() => storage.listKeys()),
    readItems: (keys) => waitForMacrotask().then(() => storage.readItems(keys)),
    writeItems: (entries) => waitForMacrotask().then(() => storage.writeItems(entries)),
    removeItems: (keys) => waitForMacrotask().then(() => storage.removeItems(keys)),
  };
}
