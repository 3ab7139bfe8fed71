import type { Services } from '../services/Services';
import { backgroundScheduler } from './backgroundScheduler';
import { unavailableBilling } from './billing';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { keyStore } from './keyStore';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { localization } from './localization';
import { logger } from './logger';
import { mediaServices } from './media/mediaServices';
import { network } from './network';
import { createNotifications } from './notifications';
import { random } from './random';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { widgets } from './widgets/widgets';

/** Returns the services that iOS and Android provide. */
export function createDeviceServices(): Omit<Services, 'loadBackend'> {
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
    notifications: createNotifications(),
    random,
    shareSheet,
    storage,
    widgets,
  };
}
