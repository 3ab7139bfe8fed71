import { formatPairingCode } from '../../../src/domain/pairingCode';
import { derivePairKey } from '../../../src/sync/encryption';
import { buildMomentData } from '../../builders';
import { closeAdminDatabases, readPairTree } from '../../emulator/adminDatabase';
import { createEmulatorClient } from '../../emulator/emulatorClient';
import {
  pairSyncDevices,
  startOnboardedSyncDevice,
  stopSyncDevices,
  waitForDevice,
  waitUntilIdle,
} from '../../emulator/syncDevice';
import { startEmulatorProxy } from './emulatorProxy';

const PLAINTEXTS = ['Miranda', 'Renjiro', 'First trip', '2024-05-02', 'Europe/Berlin', 'moment'];

let pairId: string;
let secrets: (string | Buffer)[];
let sentBytes: Buffer;

beforeAll(async () => {
  const proxy = await startEmulatorProxy();
  const creator = await startOnboardedSyncDevice(createEmulatorClient(proxy.ports), 'Miranda');
  const joiner = await startOnboardedSyncDevice(createEmulatorClient(proxy.ports), 'Renjiro');
  const pair = await pairSyncDevices(creator, joiner);
  const id = await creator.store.createRecord('moment', buildMomentData());
  await waitForDevice(joiner, () => joiner.store.records.getRecord('moment', id) !== null);
  await waitUntilIdle(creator);
  await stopSyncDevices();
  proxy.stopProxy();

  const key = Buffer.from(derivePairKey(pair.code).key);
  const keyForms = [key, key.toString('hex'), key.toString('base64')];
  secrets = [pair.code, formatPairingCode(pair.code), ...keyForms, ...PLAINTEXTS];
  pairId = pair.pairId;
  sentBytes = proxy.getSentBytes();
});

afterAll(closeAdminDatabases);

it('sends no code, key or plaintext in any request', () => {
  const expectedTraffic = ['/joinPair', 'accounts:signUp', `pairs/${pairId}/records/`];

  const foundValues = [...expectedTraffic, ...secrets].filter((value) => sentBytes.includes(value));

  expect(foundValues).toEqual(expectedTraffic);
});

it('stores no code, key or plaintext in any document', async () => {
  const documents = await readPairTree(pairId);
  const storedBytes = Buffer.concat([
    Buffer.from(JSON.stringify(documents)),
    ...Object.values(documents).map(({ ciphertext = '' }) => Buffer.from(ciphertext, 'base64')),
  ]);

  const foundValues = ['ciphertext', ...secrets].filter((value) => storedBytes.includes(value));

  expect(foundValues).toEqual(['ciphertext']);
});
