import { strFromU8, unzipSync } from 'fflate';
import { buildMomentData } from '../../../test/builders';
import {
  encodeJson,
  EXPORT_BYTES,
  exportBytes,
  findRecordByTitle,
  importBytes,
  listLiveRecords,
  openFileBytes,
  readExportData,
  SNAP_BYTES,
} from '../../../test/exportFiles';
import { startOnboardedRuntime, startRuntime } from '../../../test/startRuntime';
import { MINUTE_MS } from '../../domain/durations';
import { COUPLE_RECORD_ID, FINAL_UPDATED_AT } from '../../domain/records';
import { isPlanOwner } from '../../store/planActions';
import { selectOwnName, selectPartnerName } from '../../store/selectors';
import { createKeptFiles } from '../media/keptFiles';

async function startWithImport(exporter = 'self') {
  const device = await startRuntime();
  await importBytes(device, EXPORT_BYTES, exporter);
  device.services.clock.advanceTime(MINUTE_MS);
  return device;
}

async function exportDeleteAndImport(device) {
  const bytes = await exportBytes(device);
  await device.runtime.deleteAllData();
  await importBytes(device, bytes);
}

describe('export, delete all, import', () => {
  it('restores every record unchanged', async () => {
    const device = await startWithImport();
    const expectedRecords = listLiveRecords(device);

    await exportDeleteAndImport(device);

    expect(listLiveRecords(device)).toEqual(expectedRecords);
  });

  it('restores a kept file', async () => {
    const device = await startWithImport();

    await exportDeleteAndImport(device);

    const [snap] = device.store.records.listRecords('ephemeral');
    expect(await createKeptFiles(device.services).readKeptFile(snap.id)).toEqual(SNAP_BYTES);
  });
});

describe('an export', () => {
  it('holds no secret', async () => {
    const device = await startWithImport();

    const json = strFromU8(unzipSync(await exportBytes(device))['data.json']);

    expect(json).not.toContain(device.services.keyStore.secrets.get('deviceKey'));
  });

  it.each(['nudge', 'ephemeral'])('omits a %s that was not kept', async (type) => {
    const device = await startWithImport();
    await device.store.updateRecord(type, device.store.records.listRecords(type)[0].id, {
      kept: false,
    });

    const { records } = readExportData(await exportBytes(device));

    expect(records.map((record) => record.type)).not.toContain(type);
  });
});

describe('a second import', () => {
  it('writes nothing', async () => {
    const device = await startWithImport();
    const expectedItems = new Map(device.services.storage.items);

    await importBytes(device, EXPORT_BYTES);

    expect(device.services.storage.items).toEqual(expectedItems);
  });

  it('keeps a newer edit', async () => {
    const device = await startWithImport();
    const { id } = findRecordByTitle(device, 'First trip');
    await device.store.updateRecord('moment', id, { title: 'Our first trip' });

    await importBytes(device, EXPORT_BYTES);

    expect(device.store.records.getRecord('moment', id).data.title).toBe('Our first trip');
  });

  it('restores a deleted item', async () => {
    const device = await startWithImport();
    await device.store.deleteRecord(findRecordByTitle(device, 'First trip').id);

    await importBytes(device, EXPORT_BYTES);

    expect(findRecordByTitle(device, 'First trip')).toBeDefined();
  });

  it('does not publish a plan that its owner made private', async () => {
    const device = await startWithImport();
    const record = {
      ...findRecordByTitle(device, 'Tokyo, at last'),
      data: null,
      updatedAt: FINAL_UPDATED_AT,
    };
    await device.store.records.applyChanges(() => ({ rows: [{ record, isPending: false }] }));

    await importBytes(device, EXPORT_BYTES);

    expect(findRecordByTitle(device, 'Tokyo, at last')).toBeUndefined();
  });
});

describe.each([
  { exporter: 'self', expectedNames: ['Mia', 'Ren-chan'], expectedOwnPlans: ['Birthday surprise'] },
  { exporter: 'partner', expectedNames: ['Ren', 'Mia'], expectedOwnPlans: ['Tokyo, at last'] },
])('on a new device, an export by $exporter', ({ exporter, expectedNames, expectedOwnPlans }) => {
  it('restores both names', async () => {
    const { store } = await startWithImport(exporter);

    expect([selectOwnName(store), selectPartnerName(store)]).toEqual(expectedNames);
  });

  it('restores the ownership of plans', async () => {
    const { store } = await startWithImport(exporter);

    const ownPlans = store.records.listRecords('plan').filter((plan) => isPlanOwner(store, plan));

    expect(ownPlans.map(({ data }) => data.title)).toEqual(expectedOwnPlans);
  });

  it('marks the story as paired', async () => {
    const { store } = await startWithImport(exporter);

    expect(store.pairing.getState().wasPaired).toBe(true);
  });
});

it("skips the private plans of the partner's export", async () => {
  const device = await startWithImport('partner');

  expect(findRecordByTitle(device, 'Birthday surprise')).toBeUndefined();
});

it('preserves a record of an unknown type through import and export', async () => {
  const device = await startRuntime();
  const data = readExportData();
  const record = { ...data.records.find(({ type }) => type === 'moment'), type: 'postcard' };

  await importBytes(device, encodeJson({ ...data, records: [record] }));

  expect(readExportData(await exportBytes(device)).records).toContainEqual(record);
});

describe('the preview', () => {
  it('counts only what would change', async () => {
    const device = await startWithImport();
    await device.store.createRecord('moment', buildMomentData({ title: 'Local only' }));
    await device.store.deleteRecord(findRecordByTitle(device, 'First trip').id);

    const preview = device.runtime.backup.previewImport(
      await openFileBytes(device, EXPORT_BYTES),
      'self',
    );

    expect(preview.counts).toEqual({ moment: 1, plan: 0, flower: 0, nudge: 0, ephemeral: 0 });
  });

  it('reports that a newer start date stays', async () => {
    const device = await startOnboardedRuntime();
    device.services.clock.advanceTime(MINUTE_MS);
    await device.store.updateRecord('couple', COUPLE_RECORD_ID, { startDate: '2026-01-01' });

    const preview = device.runtime.backup.previewImport(
      await openFileBytes(device, EXPORT_BYTES),
      'self',
    );

    expect(preview).toMatchObject({
      exportedStartDate: '2024-05-02',
      resultingStartDate: '2026-01-01',
    });
  });
});
