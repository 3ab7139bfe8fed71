import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createFunctionsClient } from './functionsClient';

const REQUEST = { pairId: 'a'.repeat(64) };

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function connectToServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createFunctionsClient(`http://127.0.0.1:${port}`, { getIdToken: async () => 'id-token' });
}

function respondWith(statusCode: number, body: unknown): RequestListener {
  return (_, response) => response.writeHead(statusCode).end(JSON.stringify(body));
}

it('returns the result of the call', async () => {
  const client = await connectToServer(respondWith(200, { result: { customToken: 'token' } }));

  expect(await client.callFunction('joinPair', REQUEST)).toEqual({ customToken: 'token' });
});

it('sends only the fields of the request schema', async () => {
  const receivedBodies: unknown[] = [];
  const client = await connectToServer(async (request, response) => {
    receivedBodies.push(await json(request));
    response.end('{"result":{}}');
  });
  const requestWithCode = { ...REQUEST, code: 'secret' };

  await client.callFunction('deletePair', requestWithCode);

  expect(receivedBodies).toEqual([{ data: REQUEST }]);
});

it.each([
  ['a callable error', 404, { error: { status: 'NOT_FOUND', message: '' } }, 'not-found'],
  [
    'a rate limit',
    429,
    { error: { status: 'RESOURCE_EXHAUSTED', message: '' } },
    'resource-exhausted',
  ],
  ['an unknown status', 500, { error: { status: 'DATA_LOSS', message: '' } }, 'internal'],
  ["a gateway's error page", 404, '<html>', 'unavailable'],
  ['a result that fails the reply schema', 200, { result: { customToken: 1 } }, 'internal'],
])('converts %s to a ServerError', async (_, statusCode, body, code) => {
  const client = await connectToServer(respondWith(statusCode, body));

  const call = client.callFunction('joinPair', REQUEST);

  await expect(call).rejects.toMatchObject({ name: 'ServerError', code });
});

it('rejects with unavailable when the connection closes', async () => {
  const client = await connectToServer((request) => request.socket.destroy());

  const call = client.callFunction('joinPair', REQUEST);

  await expect(call).rejects.toMatchObject({ code: 'unavailable' });
});

it('rejects with unavailable after timeoutMs', async () => {
  const client = await connectToServer(jest.fn());

  const call = client.callFunction('joinPair', REQUEST, { timeoutMs: 10 });

  await expect(call).rejects.toMatchObject({ code: 'unavailable' });
});
