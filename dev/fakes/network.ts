import type {DeviceStateStore} from './deviceState';

const NETWORK_ERROR_MESSAGE = 'Failed to fetch';
/** No blob has this URL, so a request for it fails with a network error. */
const UNREACHABLE_URL = 'blob:unreachable';

function isBackendUrl(url: string | URL): boolean {
  return new URL(url, location.href).origin !== location.origin;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Makes the page's cross-origin `fetch` and XHR traffic follow the `network` state. */
export function installFakeNetwork(deviceState: DeviceStateStore): void {
  // Firebase Auth shortens its timeout when the computer has no internet link. A phone lacks this property.
  Object.defineProperty(navigator, 'onLine', {value: undefined});

  // Every change of state resets the requests and streams that are in flight.
  let link = new AbortController();
  deviceState
    .select(({network}) => network)
    .subscribe(() => {
      link.abort(new TypeError(NETWORK_ERROR_MESSAGE));
      link = new AbortController();
    });

  const nativeFetch = window.fetch;
  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    if (!isBackendUrl(request.url)) {
      return nativeFetch(request);
    }
    const signal = AbortSignal.any([request.signal, link.signal]);
    switch (deviceState.get().network) {
      case 'connected':
        return nativeFetch(request, {signal});
      case 'disconnected':
        throw new TypeError(NETWORK_ERROR_MESSAGE);
      case 'unresponsive':
        return rejectOnAbort(signal);
    }
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      if (!isBackendUrl(url)) {
        return super.open(method, url);
      }
      link.signal.addEventListener('abort', () => this.abort());
      const isConnected = deviceState.get().network === 'connected';
      super.open(method, isConnected ? url : UNREACHABLE_URL);
    }
  };
}
