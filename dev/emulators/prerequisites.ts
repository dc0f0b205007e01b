import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';

/** Throws a one-line error unless `command` is on PATH and exits with status 0. */
export function requireCommand(
  command: string,
  versionFlag: string,
  description: string,
): void {
  if (spawnSync(command, [versionFlag]).status !== 0) {
    throw new Error(
      `"${command} ${versionFlag}" failed: install ${description} and put it on PATH`,
    );
  }
}

export async function requireFreePort(
  host: string,
  port: number,
  serviceName: string,
): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    const cause =
      error.code === 'EADDRINUSE' ? 'is in use' : `gives ${error.code}`;
    throw new Error(`port ${port} on ${host} (${serviceName}) ${cause}`);
  });
  await once(server.close(), 'close');
}
