import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {googleAuthLibrary} from 'google-gax';
import type {GoogleProviderOptions} from '../../../../functions/src/providers/googleRequest';

export interface GoogleRequest {
  method?: string;
  path: string;
  authorization?: string;
  body: {input?: {text: string}};
}

export interface GoogleResponse {
  status: number;
  body: object | string;
}

/** Longer than any test, so that only the tests of the timeout reach it. */
const TIMEOUT_MS = 120_000;

const servers: Array<ReturnType<typeof createServer>> = [];

afterEach(() => {
  servers.splice(0).forEach(server => server.close().closeAllConnections());
});

/** The error format that Google's REST APIs share. */
export function createErrorResponse(
  code: number,
  status: string,
  message: string,
): GoogleResponse {
  return {status: code, body: {error: {code, message, status}}};
}

/** Starts a loopback server for Google's own clients. It never answers when `respond` returns null. */
export async function startGoogleServer(
  respond: (request: GoogleRequest) => GoogleResponse | null,
) {
  const requests: GoogleRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method,
      path: incoming.url!.split('?')[0],
      authorization: incoming.headers.authorization,
      body: JSON.parse((await readText(incoming)) || '{}'),
    };
    requests.push(request);
    const response = respond(request);
    if (response) {
      const {status, body} = response;
      outgoing
        .writeHead(status)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  }).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');

  // The library's default transport is a dynamic import, which Jest cannot run.
  const authClient = new googleAuthLibrary.OAuth2Client({
    transporterOptions: {fetchImplementation: fetch},
  });
  authClient.setCredentials({access_token: 'test-token'});
  const options: GoogleProviderOptions = {
    timeoutMs: TIMEOUT_MS,
    clientOptions: {
      protocol: 'http',
      apiEndpoint: '127.0.0.1',
      port: (server.address() as AddressInfo).port,
      authClient,
    },
  };
  return {requests, options};
}
