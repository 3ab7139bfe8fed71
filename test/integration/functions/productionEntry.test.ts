import { randomUUID } from 'node:crypto';
import { CALLABLE_SCHEMAS } from '../../../contract/callables';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createReceipt } from '../../emulator/sampleValues';

const CALLABLE_NAMES = Object.keys(CALLABLE_SCHEMAS);

// Cloud Functions sets this variable before it loads the entry.
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: 'demo-twoglow-entry' });
const functions = jest.requireActual('../../../functions/src/index');

afterAll(closeAdminDatabases);

it('exports every callable and the scheduled function', () => {
  expect(Object.keys(functions)).toEqual([...CALLABLE_NAMES, 'deleteExpiredData']);
});

it('rejects a receipt of the fake store', async () => {
  const request = { auth: { uid: randomUUID(), token: {} }, data: { receipt: createReceipt() } };

  await expect(functions.verifyPurchase.run(request)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'receipt failed verification',
  });
});

it.each(CALLABLE_NAMES)('refuses a signed-out call of %s', async (name) => {
  await expect(functions[name].run({ data: {} })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
