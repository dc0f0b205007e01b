import type {v3} from '@google-cloud/translate';
import {ProviderError} from './types';

export interface GoogleProviderOptions {
  clientOptions?: ConstructorParameters<typeof v3.TranslationServiceClient>[0];
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 5000;

/** REST needs no channel set-up, which shortens an instance's first call. */
export function getClientOptions({clientOptions}: GoogleProviderOptions) {
  return {fallback: true, ...clientOptions};
}

/**
 * Sends one request without retries, because the user retries manually. A failure keeps only its
 * status code: Google's error messages can quote the text.
 */
export async function sendGoogleRequest<Response>(
  methodName: string,
  {timeoutMs = DEFAULT_TIMEOUT_MS}: GoogleProviderOptions,
  send: (callOptions: {retry: null}) => Promise<Response>,
): Promise<Response> {
  // The clients' REST transport ignores their own `timeout` option.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      reject,
      timeoutMs,
      new ProviderError(`${methodName} timed out after ${timeoutMs} ms`),
    );
  });
  const response = send({retry: null}).catch(
    (error: {code?: number | string}) => {
      throw new ProviderError(`${methodName} failed with code ${error.code}`);
    },
  );
  try {
    return await Promise.race([response, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
