import { clipboard } from '../../src/adapters/clipboard';
import { clock } from '../../src/adapters/clock';
import { lifecycle } from '../../src/adapters/lifecycle';
import { links } from '../../src/adapters/links';
import { logger } from '../../src/adapters/logger';
import { network } from '../../src/adapters/network';
import { random } from '../../src/adapters/random';
import { storage } from '../../src/adapters/storage';
import type { Services } from '../../src/services/Services';
import { files } from './files';
import { keyStore } from './keyStore';
import { localization } from './localization';
import { shareSheet } from './shareSheet';

/** Returns the production adapters that work in a browser, and a browser adapter for the rest. */
export function createBrowserServices(): Omit<Services, 'loadBackend'> {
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
