import {ignoreError} from '../utils/promises';

/** A least-recently-used cache that shares requests in flight and keeps no failure. */
export class RequestCache<Value> {
  private readonly requests = new Map<string, Promise<Value>>();

  constructor(
    private readonly maxEntryCount: number,
    private readonly onEvict?: (value: Value) => Promise<unknown>,
  ) {}

  load(key: string, sendRequest: () => Promise<Value>): Promise<Value> {
    const request = this.requests.get(key) ?? this.track(key, sendRequest());
    // A Map iterates in insertion order, so reinserting marks the entry as the newest.
    this.requests.delete(key);
    this.requests.set(key, request);
    if (this.requests.size > this.maxEntryCount) {
      const [oldestKey] = this.requests.keys();
      this.evict(oldestKey);
    }
    return request;
  }

  evict(key: string): void {
    this.requests.get(key)?.then(this.onEvict).catch(ignoreError);
    this.requests.delete(key);
  }

  private track(key: string, request: Promise<Value>): Promise<Value> {
    request.catch(() => {
      if (this.requests.get(key) === request) {
        this.requests.delete(key);
      }
    });
    return request;
  }
}
