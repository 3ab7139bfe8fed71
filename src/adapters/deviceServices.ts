import type { Services } from '../services/Services';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { files } from './files';
import { keyStore } from './keyStore';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { localization } from './localization';
import { logger } from './logger';
import { network } from './network';
import { random } from './random';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

/** Returns the services that iOS and Android provide. */
export function createDeviceServices(): Omit<Services, 'loadBackend'> {
  return {
    clipboard,
    clock,
    files,
    keyStore,
    lifecycle,
    links,
    localization,
    logger,
    network,
    random,
    shareSheet,
    storage,
  };
}
