import { files } from './files';

const mockHandle = { readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };

jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ open: () => mockHandle })),
  FileMode: {},
}));

const URI = 'file:///export.zip';

afterEach(() => jest.clearAllMocks());

it('lets a pending task run before a range is read', async () => {
  const pendingTask = jest.fn();
  setTimeout(pendingTask, 0);

  await files.readFileRange(URI, 0, 30);

  expect(pendingTask).toHaveBeenCalled();
});

it('closes the file when an append fails', async () => {
  mockHandle.writeBytes.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  const append = files.appendToFile(URI, new Uint8Array(1));

  await expect(append).rejects.toThrow('No space left on device');
  expect(mockHandle.close).toHaveBeenCalled();
});
