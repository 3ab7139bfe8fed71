import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the single-page app in `directory` on an ephemeral loopback port. */
export async function startStaticServer(directory: string) {
  const server = createServer(sirv(directory, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, stopServer: () => server.close() };
}
