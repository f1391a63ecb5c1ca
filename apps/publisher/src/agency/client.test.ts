import { expect, it, onTestFinished } from 'vitest';

import { listen } from '../serve/catalogue-server.ts';
import { createClient } from './client.ts';

async function clientOf(handler, rate = 0) {
  const requests = [];
  const server = await listen((request, response) => handler(response, requests.push(request), request), 0);
  const client = createClient({ source: server.url, rate, retryDelayMs: 1 });
  onTestFinished(async () => {
    client.close();
    await server.close();
  });
  return {
    client,
    requests,
    url: server.url,
    get: (maxBytes = 1024 ** 2) => client.get(`${server.url}/file`, maxBytes),
  };
}

it('sends every request to the source, redirects included', async () => {
  const elsewhere = await clientOf((response) => response.end('elsewhere'));
  const { client, requests } = await clientOf((response, count) =>
    count === 1 ? response.writeHead(302, { location: `${elsewhere.url}//moved?a=1` }).end() : response.end('source'),
  );
  expect(String(await client.get(`${elsewhere.url}/first`, 100))).toBe('source');
  expect([requests.map(({ url }) => url), elsewhere.requests]).toEqual([['/first', '//moved?a=1'], []]);
});

it('retries a failure four times, and a refusal never', async () => {
  const failing = await clientOf((response) => response.writeHead(503).end());
  const refusing = await clientOf((response) => response.writeHead(403).end());
  await expect(failing.get()).rejects.toThrow('the server answered 503');
  await expect(refusing.get()).rejects.toThrow('the server answered 403');
  expect([failing.requests.length, refusing.requests.length]).toEqual([5, 1]);
});

it('retries a reply that is cut short', async () => {
  const { get } = await clientOf((response, count) =>
    count === 1
      ? response.writeHead(200, { 'content-length': 5 }).write('wh', () => response.destroy())
      : response.end('whole'),
  );
  expect(String(await get())).toBe('whole');
});

it('holds every request back for as long as Retry-After says', async () => {
  let open = false;
  const { get, requests } = await clientOf((response, count) => {
    if (count === 1) setTimeout(() => (open = true), 900);
    return open ? response.end('ok') : response.writeHead(429, { 'retry-after': '1' }).end();
  }, 2);
  expect((await Promise.all([get(), get()])).map(String)).toEqual(['ok', 'ok']);
  expect(requests).toHaveLength(3);
});

it('gives up where Retry-After asks for hours', async () => {
  const { get, requests } = await clientOf((response) => response.writeHead(429, { 'retry-after': '7200' }).end());
  await expect(get()).rejects.toThrow('429');
  expect(requests).toHaveLength(1);
});

it.each([
  ['announces its size', (response) => response.writeHead(200, { 'content-length': 2 ** 31 }).write('x')],
  ['never ends', (response) => response.write(Buffer.alloc(2 * 1024 ** 2))],
])('refuses an oversized reply that %s', async (_, handler) => {
  const { get, requests } = await clientOf(handler);
  await expect(get()).rejects.toThrow('over the limit of 1 MiB');
  expect(requests).toHaveLength(1);
});
