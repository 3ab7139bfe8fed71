// The files in fixtures/format-1 are frozen. Every later version of the app must pass these tests.
import { createKeptFiles } from '../src/runtime/media/keptFiles';
import { createCallQueue } from '../src/sync/calls/callQueue';
import {
  EXPORT_BYTES,
  importBytes,
  listLiveRecords,
  readExportData,
  SNAP_BYTES,
} from './exportFiles';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeStorage } from './fakes/fakeStorage';
import fixture from './fixtures/format-1/device.json';
import { openStore } from './openStore';
import { startRuntime } from './startRuntime';

function createFixtureServices() {
  const services = createFakeServices({ storage: createFakeStorage(fixture.storage) });
  for (const [name, secret] of Object.entries(fixture.secrets))
    services.keyStore.secrets.set(name, secret);
  for (const [recordId, content] of Object.entries(fixture.keptFiles)) {
    services.files.bytesByUri.set(
      services.files.getUri('kept', recordId),
      new Uint8Array(Buffer.from(content, 'base64')),
    );
  }
  return services;
}

describe('stored data of format version 1', () => {
  it.each(['couple', 'profile', 'moment', 'plan', 'nudge', 'flower', 'dailyMood', 'ephemeral'])(
    'opens with a %s record',
    async (type) => {
      const { store } = await openStore(createFixtureServices());

      expect(store.records.listRecords(type)).not.toEqual([]);
    },
  );

  it('opens with every row and its pending flag', async () => {
    const expectedRows = Object.entries(fixture.storage)
      .filter(([key]) => key.startsWith('record:'))
      .map(([, json]) => JSON.parse(json));

    const { store } = await openStore(createFixtureServices());

    expect(store.records.listRows()).toEqual(expect.arrayContaining(expectedRows));
  });

  it.each(['settings', 'device', 'pairing', 'premium'])('opens with its %s', async (key) => {
    const { store } = await openStore(createFixtureServices());

    expect(store[key].getState()).toMatchObject(JSON.parse(fixture.storage[key]));
  });

  it('opens with its queued calls', async () => {
    const calls = createCallQueue(createFixtureServices());

    await calls.loadCalls();

    expect(calls.listCalls()).toEqual(JSON.parse(fixture.storage.calls));
  });

  it('decrypts its kept file', async () => {
    const [recordId] = Object.keys(fixture.keptFiles);

    expect(await createKeptFiles(createFixtureServices()).readKeptFile(recordId)).toEqual(
      SNAP_BYTES,
    );
  });
});

it('imports every record of an export of format version 1', async () => {
  const device = await startRuntime();

  await importBytes(device, EXPORT_BYTES);

  expect(listLiveRecords(device)).toEqual(expect.arrayContaining(readExportData().records));
});
