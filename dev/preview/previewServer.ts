import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { context } from 'esbuild';
import { METRO_PORT, METRO_PROXY_PORT, PREVIEW_PORT } from './ports';

const STATIC_DIRECTORY = path.join(__dirname, 'static');

/** Forwards TCP, so that Fast Refresh's WebSocket works too. */
async function startMetroProxy(): Promise<void> {
  const proxy = createServer((socket) => {
    pipeline(socket, connect(METRO_PORT, 'localhost'), socket, () => socket.destroy());
  });
  await once(proxy.listen(METRO_PROXY_PORT, '127.0.0.1'), 'listening');
}

/** Serves the two-device page until this process exits, and returns its URL. */
export async function startPreviewServer(): Promise<string> {
  await startMetroProxy();
  const build = await context({
    entryPoints: [path.join(__dirname, 'previewPage.tsx')],
    outdir: STATIC_DIRECTORY,
    write: false,
    bundle: true,
    jsx: 'automatic',
    loader: { '.ttf': 'file' },
  });
  await build.serve({ host: '127.0.0.1', port: PREVIEW_PORT, servedir: STATIC_DIRECTORY });
  return `http://localhost:${PREVIEW_PORT}`;
}
