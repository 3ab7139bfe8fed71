import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../../dev/emulatorSettings';

export type EmulatorProxy = Awaited<ReturnType<typeof startEmulatorProxy>>;

/** Forwards an ephemeral loopback port to each emulator, and records what the clients send. */
export async function startEmulatorProxy() {
  const sockets: Socket[] = [];
  const requestStreams: Buffer[][] = [];

  function forwardConnection(client: Socket, emulatorPort: number) {
    const emulator = connect(emulatorPort, LOOPBACK_HOST);
    const requestChunks: Buffer[] = [];
    requestStreams.push(requestChunks);
    sockets.push(client.setNoDelay(), emulator.setNoDelay());
    client.on('data', (chunk) => requestChunks.push(chunk));
    client.on('error', () => emulator.destroy());
    emulator.on('error', () => client.destroy());
    client.pipe(emulator).pipe(client);
  }

  const servers = Object.entries(EMULATOR_PORTS).map(([name, emulatorPort]) => {
    const server = createServer((client) => forwardConnection(client, emulatorPort));
    return { name, server: server.listen(0, LOOPBACK_HOST) };
  });
  await Promise.all(servers.map(({ server }) => once(server, 'listening')));

  const cutConnections = () => sockets.splice(0).forEach((socket) => socket.destroy());

  return {
    ports: Object.fromEntries(
      servers.map(({ name, server }) => [name, (server.address() as AddressInfo).port]),
    ) as typeof EMULATOR_PORTS,
    getSentBytes: () => Buffer.concat(requestStreams.flat()),
    cutConnections,
    stopProxy() {
      servers.forEach(({ server }) => server.close());
      cutConnections();
    },
  };
}
