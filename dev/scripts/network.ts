import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';

import { exitWithMessage } from './commands';

async function isPortInUse(port: number, host: string): Promise<boolean> {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
}

/** Returns the port that the environment variable `name` sets, or exits if it is not free. */
export async function requireFreePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithMessage(`Set ${name} to a port from 1 to 65535.`);
  }
  if ((await isPortInUse(port, '127.0.0.1')) || (await isPortInUse(port, '::1'))) {
    exitWithMessage(`Port ${port} is in use: stop its process, or set ${name} to a free port.`);
  }
  return port;
}

export function requireLanAddress(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return (
    process.env.LAN_ADDRESS ??
    lanInterface?.address ??
    exitWithMessage("Join the phone's network, or set LAN_ADDRESS to this computer's address.")
  );
}
