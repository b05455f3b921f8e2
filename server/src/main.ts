import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import { readConfig } from './config';
import { readOverridesFile } from './overridesFile';

const SHUTDOWN_TIMEOUT_MS = 2000;

/** Listens on all interfaces. Resolves with the bound port, which the system selects when `port` is 0. */
async function startListening(server: Server, port: number): Promise<number> {
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use: stop the other process or set PORT`, { cause: error });
  }
  return (server.address() as AddressInfo).port;
}

/** Lets active requests finish, then closes the connections that remain after SHUTDOWN_TIMEOUT_MS. */
function stopServer(server: Server): void {
  server.close();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}

async function startServer(): Promise<void> {
  const { port, overridesPath } = readConfig(process.env);
  const entries = await readOverridesFile(overridesPath);
  const server = createServer(getRequestListener(createApp(entries).fetch));
  const boundPort = await startListening(server, port);
  process.on('SIGTERM', () => stopServer(server));
  process.on('SIGINT', () => stopServer(server));
  console.log(`Season server listening on port ${boundPort}`);
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
