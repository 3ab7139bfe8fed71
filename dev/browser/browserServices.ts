import { unavailableBilling } from '../../src/adapters/billing';
import { clipboard } from '../../src/adapters/clipboard';
import { clock } from '../../src/adapters/clock';
import { lifecycle } from '../../src/adapters/lifecycle';
import { links } from '../../src/adapters/links';
import { logger } from '../../src/adapters/logger';
import { random } from '../../src/adapters/random';
import { storage } from '../../src/adapters/storage';
import type { Services } from '../../src/services/Services';
import { backgroundScheduler } from './backgroundScheduler';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { keyStore } from './keyStore';
import { localization } from './localization';
import { mediaServices } from './mediaServices';
import { network } from './network';
import { createBrowserNotifications } from './notifications';
import { shareSheet } from './shareSheet';
import { widgets } from './widgets';

/** Returns the production adapters that work in a browser, and a browser adapter for the rest. */
export function createBrowserServices(): Omit<Services, 'loadBackend'> {
  return {
    ...mediaServices,
    backgroundScheduler,
    billing: unavailableBilling,
    clipboard,
    clock,
    documentPicker,
    files,
    keyStore,
    lifecycle,
    links,
    localization,
    logger,
    network,
    notifications: createBrowserNotifications(),
    random,
    shareSheet,
    storage,
    widgets,
  };
}
