import {RequestCache} from '../../../app/interpretation/RequestCache';

test('a request in flight is shared', async () => {
  const cache = new RequestCache<string>(2);
  const sendRequest = jest.fn(async () => 'value');

  await Promise.all([
    cache.load('a', sendRequest),
    cache.load('a', sendRequest),
  ]);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a failure is not cached', async () => {
  const cache = new RequestCache<string>(2);
  await expect(
    cache.load('a', () => Promise.reject(new Error('failed'))),
  ).rejects.toThrow();

  expect(await cache.load('a', async () => 'value')).toBe('value');
});

test('the least recently used entry is evicted', async () => {
  const onEvict = jest.fn(async (_value: string) => {});
  const cache = new RequestCache<string>(2, onEvict);

  for (const key of ['a', 'b', 'a', 'c']) {
    await cache.load(key, async () => key);
  }

  expect(onEvict.mock.calls).toEqual([['b']]);
});
