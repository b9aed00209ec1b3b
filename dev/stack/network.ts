import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

export type RunningServer = { port: number; stop: () => Promise<void> };

/** Port 0 takes any free port. */
export async function listen(server: Server, host: string, port: number): Promise<RunningServer> {
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

// Below the ephemeral range, so that no outgoing connection takes a port before its server does.
const FREE_PORT_RANGE = [10_000, 32_000] as const;
const assignedPorts = new Set<number>();

export async function findFreePort(): Promise<number> {
  const port = randomInt(...FREE_PORT_RANGE);
  if (assignedPorts.has(port) || (await isPortOpen(port))) return findFreePort();
  assignedPorts.add(port);
  return port;
}

export async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the address by which a phone on the same network reaches this machine. */
export function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? LOOPBACK_HOST;
}
