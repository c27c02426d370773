import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves what `npm run build:web` made, on a free local port. */
export async function serveWeb(): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv('dev/dist', { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
