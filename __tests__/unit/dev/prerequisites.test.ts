import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {
  requireCommand,
  requireFreePort,
} from '../../../dev/emulators/prerequisites';

test('a missing command gives a one-line error that says what to install', () => {
  expect(() => requireCommand('maju-missing', '--version', 'the CLI')).toThrow(
    /^"maju-missing --version" failed: install the CLI and put it on PATH$/,
  );
});

test('a busy port gives a one-line error that names it', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;

  await expect(requireFreePort('127.0.0.1', port, 'auth')).rejects.toThrow(
    `port ${port} on 127.0.0.1 (auth) is in use`,
  );

  server.close();
});
