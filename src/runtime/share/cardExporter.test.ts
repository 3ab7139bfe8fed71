import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createFakeLogger } from '../../../test/fakes/fakeLogger';
import { createFakeShareSheet } from '../../../test/fakes/fakeShareSheet';
import { createCardExporter, EVENT_TIMEOUT_MS } from './cardExporter';
import type { ExportEvent, ExportType } from './exportJob';

const SUCCESS: ExportEvent = { type: 'success', base64: 'AAH/' };
const UNSUPPORTED: ExportEvent = { type: 'failure', reason: 'unsupported', message: 'No encoder' };

/** Job ids start at 1. */
function startExport(type: ExportType) {
  const files = createFakeFileStore();
  const shareSheet = createFakeShareSheet(files);
  const exporter = createCardExporter({ files, shareSheet, logger: createFakeLogger() });
  exporter.startExport(type);
  return { exporter, files, shareSheet };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['image', 'image/png'],
  ['video', 'video/mp4'],
] as const)('passes the %s to the share sheet as %s', async (type, mimeType) => {
  const { exporter, shareSheet } = startExport(type);

  await exporter.receiveEvent(1, SUCCESS);

  expect(shareSheet.sharedFiles).toMatchObject([{ mimeType, bytes: Uint8Array.of(0, 1, 255) }]);
});

it('keeps the file for the receiving app after the share sheet closes', async () => {
  const { exporter, files } = startExport('image');

  await exporter.receiveEvent(1, SUCCESS);

  expect(await files.listFileNames('temporary')).toEqual(['twoglow-1.png']);
});

it('deletes the file when it is closed', async () => {
  const { exporter, files } = startExport('image');
  await exporter.receiveEvent(1, SUCCESS);

  await exporter.closeExporter();

  expect(await files.listFileNames('temporary')).toEqual([]);
});

it('ignores the result of a cancelled job', async () => {
  const { exporter, shareSheet } = startExport('video');
  exporter.resetExport();
  exporter.startExport('image');

  await exporter.receiveEvent(1, SUCCESS);

  expect(shareSheet.sharedFiles).toEqual([]);
});

it('retries a failed video at 720 pixels', async () => {
  const { exporter } = startExport('video');

  await exporter.receiveEvent(1, UNSUPPORTED);

  expect(exporter.state.getState()).toMatchObject({ status: 'encoding', job: { pixelWidth: 720 } });
});

it('reports the reason when the retry also fails', async () => {
  const { exporter } = startExport('video');

  await exporter.receiveEvent(1, UNSUPPORTED);
  await exporter.receiveEvent(2, UNSUPPORTED);

  expect(exporter.state.getState()).toMatchObject({ status: 'failed', reason: 'unsupported' });
});

it('times out when the WebView sends no event', () => {
  const { exporter } = startExport('video');

  jest.advanceTimersByTime(2 * EVENT_TIMEOUT_MS);

  expect(exporter.state.getState()).toMatchObject({ status: 'failed', reason: 'timeout' });
});

it('restarts the timeout on each progress event', async () => {
  const { exporter } = startExport('video');

  jest.advanceTimersByTime(EVENT_TIMEOUT_MS - 1);
  await exporter.receiveEvent(1, { type: 'progress', progress: 0.5 });
  jest.advanceTimersByTime(EVENT_TIMEOUT_MS - 1);

  expect(exporter.state.getState()).toMatchObject({ status: 'encoding', progress: 0.5 });
});

it('fails without encoding again when the file cannot be written', async () => {
  const { exporter, files } = startExport('video');
  files.writeFile = () => Promise.reject(new Error('The disk is full'));

  await exporter.receiveEvent(1, SUCCESS);

  expect(exporter.state.getState()).toMatchObject({ status: 'failed', reason: 'failed' });
});
