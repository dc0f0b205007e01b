import {type Functions, httpsCallable} from 'firebase/functions';
import {throwBackendError} from './errors';

/** Covers a cold start plus the provider's own timeout. The SDK's default is 70 s. */
const CALL_TIMEOUT_MS = 8000;

export async function callFunction<Response>(
  functions: Functions,
  name: string,
  request: object,
): Promise<Response> {
  const callable = httpsCallable<object, Response>(functions, name, {
    timeout: CALL_TIMEOUT_MS,
  });
  const {data} = await callable(request).catch(throwBackendError);
  return data;
}
