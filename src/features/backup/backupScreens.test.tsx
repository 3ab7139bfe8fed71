import { screen } from '@testing-library/react-native';
import {
  createPairedRuntimes,
  openInvitation,
  startDevice,
} from '../../../test/devices/pairedRuntimes';
import { encodeJson, EXPORT_BYTES, importBytes, readExportData } from '../../../test/exportFiles';
import { createFakeServer } from '../../../test/fakes/fakeBackend';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime, startRuntime } from '../../../test/startRuntime';

async function chooseFile({ runtime, services }, bytes) {
  services.documentPicker.nextBytes = bytes;
  await renderApp(runtime, '/import');
  await pressButton('Choose a file');
}

it('passes an export to the share sheet', async () => {
  const { runtime, services } = await startOnboardedRuntime();
  await renderApp(runtime, '/export');

  await pressButton('Export my story');

  expect(readExportData(services.shareSheet.sharedFiles[0].bytes).partnerNickname).toBe('Ren');
});

it('imports before onboarding', async () => {
  await chooseFile(await startRuntime(), EXPORT_BYTES);

  await pressButton('Import');

  expect(await screen.findByRole('button', { name: 'See our days' })).toBeOnTheScreen();
});

it('shows the cause when a file is rejected', async () => {
  await chooseFile(
    await startOnboardedRuntime(),
    encodeJson({ format: 'twoglow', formatVersion: 2 }),
  );

  expect(await screen.findByText(/A newer version of Twoglow/)).toBeOnTheScreen();
});

it('writes nothing when a file is rejected', async () => {
  const device = await startOnboardedRuntime();
  const expectedItems = new Map(device.services.storage.items);

  await chooseFile(device, EXPORT_BYTES.slice(0, -30));
  await screen.findByText(/damaged or incomplete/);

  expect(device.services.storage.items).toEqual(expectedItems);
});

it('reports a file without new records', async () => {
  const device = await startRuntime();
  await importBytes(device, EXPORT_BYTES);

  await chooseFile(device, EXPORT_BYTES);

  expect(await screen.findByText('You have it all already')).toBeOnTheScreen();
});

it('shows a storage failure during an import', async () => {
  const device = await startOnboardedRuntime();
  await chooseFile(device, EXPORT_BYTES);
  device.services.storage.isFull = true;

  await pressButton('Import');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

it('warns that importing a paired story cancels an open invitation', async () => {
  const device = await startDevice(createFakeServer());
  await openInvitation(device);

  await chooseFile(device, EXPORT_BYTES);

  expect(await screen.findByText(/cancels the code you sent/)).toBeOnTheScreen();
});

it("requires confirmation to import another couple's export while paired", async () => {
  const { first } = await createPairedRuntimes();
  await chooseFile(first, EXPORT_BYTES);

  await pressButton('Import');

  expect(await screen.findByRole('button', { name: 'Import and share' })).toBeOnTheScreen();
});
