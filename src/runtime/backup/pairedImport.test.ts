import { buildMomentData } from '../../../test/builders';
import { createPairedRuntimes, waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import {
  EXPORT_BYTES,
  exportBytes,
  findRecordByTitle,
  importBytes,
  readExportData,
} from '../../../test/exportFiles';
import { identifyExporter, involvesOtherPartner } from './exporterIdentity';

it('sends imported shared records to the partner', async () => {
  const { first, second } = await createPairedRuntimes();

  await importBytes(first, EXPORT_BYTES);
  await waitUntilSynced(first, second);

  expect(findRecordByTitle(second, 'First trip')).toBeDefined();
});

it('does not send an imported private plan to the partner', async () => {
  const { first, second } = await createPairedRuntimes();

  await importBytes(first, EXPORT_BYTES);
  await waitUntilSynced(first, second);

  expect(findRecordByTitle(second, 'Birthday surprise')).toBeUndefined();
});

it('restores on both devices an item that the partner deleted', async () => {
  const { first, second } = await createPairedRuntimes();
  const id = await first.runtime.store.createRecord('moment', buildMomentData());
  const bytes = await exportBytes(first);
  await waitUntilSynced(first, second);
  await second.runtime.store.deleteRecord(id);
  await waitUntilSynced(first, second);

  await importBytes(first, bytes);
  await waitUntilSynced(first, second);

  expect([first, second].map((device) => findRecordByTitle(device, 'First trip')?.id)).toEqual([
    id,
    id,
  ]);
});

it("recognises the partner's export", async () => {
  const { first, second } = await createPairedRuntimes();

  const data = readExportData(await exportBytes(second));

  expect(identifyExporter(first.runtime.store, data)).toBe('partner');
});

it('detects a story that was shared with another partner', async () => {
  const { first } = await createPairedRuntimes();
  const data = {
    ...readExportData(await exportBytes(first)),
    partnerDeviceId: buildMomentData().createdBy,
  };

  expect(involvesOtherPartner(first.runtime.store, data, 'self')).toBe(true);
});

it('accepts a story that was shared with the current partner', async () => {
  const { first } = await createPairedRuntimes();

  const data = readExportData(await exportBytes(first));

  expect(involvesOtherPartner(first.runtime.store, data, 'self')).toBe(false);
});

it("detects another partner's story while unpaired", async () => {
  const { first } = await createPairedRuntimes();

  await first.runtime.sync.pairing.leavePair();

  expect(involvesOtherPartner(first.runtime.store, readExportData(), 'self')).toBe(true);
});
