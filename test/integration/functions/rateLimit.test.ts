import { MAX_CALLS_PER_WINDOW, RATE_LIMIT_WINDOW_MS } from '../../../functions/src/rateLimit';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createPairId } from '../../emulator/sampleValues';
import { createHandlerServer } from './handlerServer';

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

function callAs(uid: string, name: 'createPair' | 'deletePair') {
  return server.createCaller(null, uid).callFunction(name, { pairId: createPairId() });
}

describe('after a uid has reached the limit of a function', () => {
  beforeEach(async () => {
    const calls = Array.from({ length: MAX_CALLS_PER_WINDOW.createPair }, () =>
      callAs('limited', 'createPair'),
    );
    await Promise.all(calls);
  });

  it('refuses its next call', async () => {
    await expect(callAs('limited', 'createPair')).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  it('accepts its call in the next window', async () => {
    server.clock.advanceTime(RATE_LIMIT_WINDOW_MS);

    await expect(callAs('limited', 'createPair')).resolves.toBeDefined();
  });

  it('accepts its call of another function', async () => {
    await expect(callAs('limited', 'deletePair')).resolves.toBeDefined();
  });

  it('accepts a call by another uid', async () => {
    await expect(callAs('other', 'createPair')).resolves.toBeDefined();
  });
});
