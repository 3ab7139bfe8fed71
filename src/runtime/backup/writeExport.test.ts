import { buildMomentData, buildRecord, createRecordId } from '../../../test/builders';
import { EXPORT_BYTES, importBytes, SNAP_BYTES } from '../../../test/exportFiles';
import { startRuntime } from '../../../test/startRuntime';
import { MAX_RECORD_COUNT } from './exportFormat';

async function startWithKeptSnap() {
  const device = await startRuntime();
  await importBytes(device, EXPORT_BYTES);
  return device;
}

it('reports no warning for a complete export', async () => {
  const { runtime } = await startWithKeptSnap();

  expect(await runtime.backup.shareExport()).toEqual([]);
});

describe.each([
  ['is missing', ({ files }) => files.bytesByUri.clear()],
  ['has lost its key', ({ keyStore }) => keyStore.secrets.clear()],
  [
    'cannot be read',
    ({ files }) => jest.spyOn(files, 'readFile').mockRejectedValueOnce(new Error()),
  ],
])('a kept file that %s', (_description, damageFile) => {
  it('is reported by an export', async () => {
    const { runtime, services } = await startWithKeptSnap();
    damageFile(services);

    expect(await runtime.backup.shareExport()).toEqual(['missingMedia']);
  });

  it('is restored by an import', async () => {
    const device = await startWithKeptSnap();
    damageFile(device.services);

    await importBytes(device, EXPORT_BYTES);

    const [snap] = device.store.records.listRecords('ephemeral');
    expect((await device.runtime.media.loadContent(snap.id)).bytes).toEqual(SNAP_BYTES);
  });
});

it('does not expect a file for a snap that the partner kept', async () => {
  const device = await startRuntime();
  await importBytes(device, EXPORT_BYTES, 'partner');

  expect(await device.runtime.backup.shareExport()).toEqual([]);
});

it('reports an export of more than MAX_RECORD_COUNT records', async () => {
  const { runtime, store } = await startRuntime();
  const rows = Array.from({ length: MAX_RECORD_COUNT + 1 }, (_, index) => ({
    record: buildRecord('moment', buildMomentData(), { id: createRecordId(index) }),
    isPending: false,
  }));
  await store.records.applyChanges(() => ({ rows }));

  expect(await runtime.backup.shareExport()).toEqual(['exceedsImportLimits']);
});
