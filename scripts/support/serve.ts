import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { WEB_BUILD } from './web-build';

/** Serves the web build to this computer only. Port 0 takes any free one. */
export async function serveWeb(port: number): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(WEB_BUILD, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}`, server };
}
