import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';

import got, { HTTPError } from 'got';
import pThrottle from 'p-throttle';

import { overLimit } from '../limits.ts';

export const AGENCY_ORIGIN = 'https://cimavet.aemps.es';

// The nomenclátor's host refuses any agent that does not start as a browser's does.
const USER_AGENT = 'Mozilla/5.0 (compatible; vet-drug-reference)';
const RETRIES = 4;
const MAX_RETRY_AFTER_MS = 300_000;
const TIMEOUT = { socket: 30_000, request: 900_000 };

export interface ClientOptions {
  /** Where every request goes instead, whatever host its address names. */
  source: string | undefined;
  /** Requests a second, retries and redirects included. 0 is no limit. */
  rate: number;
  /** The wait before the first retry. Each later one doubles it. */
  retryDelayMs: number;
}

export interface AgencyClient {
  get(url: string, maxBytes: number, options?: { retry: boolean }): Promise<Buffer>;
  /** Ends the requests under way. */
  close(): void;
}

/** The server answered that it has no such thing, so it is not struggling. */
export class NotFoundError extends Error {}

export function createClient({ source, rate, retryDelayMs }: ClientOptions): AgencyClient {
  const agent = { http: new HttpAgent({ keepAlive: true }), https: new HttpsAgent({ keepAlive: true }) };
  const underWay = new Set<{ cancel(): void }>();
  const closing = new AbortController();
  const { signal } = closing;
  const target = (url: URL) => (source === undefined ? url : new URL(`${source}${url.pathname}${url.search}`));

  let quietUntil = 0;
  const nextSlot = rate > 0 && pThrottle({ limit: 1, interval: 1000 / rate, strict: true, signal })(() => undefined);
  const waitForTurn = async () => {
    if (!nextSlot) return;
    do {
      if (quietUntil > Date.now()) await sleep(quietUntil - Date.now(), undefined, { ref: false });
      await nextSlot();
    } while (quietUntil > Date.now());
  };

  const http = got.extend({
    agent,
    headers: { 'user-agent': USER_AGENT },
    timeout: TIMEOUT,
    maxRedirects: 5,
    retry: {
      maxRetryAfter: MAX_RETRY_AFTER_MS,
      calculateDelay({ computedValue, retryAfter, attemptCount }) {
        if (retryAfter && retryAfter <= MAX_RETRY_AFTER_MS) quietUntil = Math.max(quietUntil, Date.now() + retryAfter);
        if (computedValue === 0) return 0;
        return retryAfter || retryDelayMs * 2 ** (attemptCount - 1);
      },
    },
    hooks: {
      beforeRequest: [waitForTurn],
      beforeRedirect: [
        (options) => {
          options.url = target(new URL(String(options.url)));
        },
      ],
    },
  });

  return {
    async get(url, maxBytes, { retry } = { retry: true }) {
      signal.throwIfAborted();
      const request = http(target(new URL(url)), { responseType: 'buffer', retry: { limit: retry ? RETRIES : 0 } });
      let tooLarge = false;
      void request.on('downloadProgress', ({ transferred, total = 0 }) => {
        tooLarge ||= Math.max(transferred, total) > maxBytes;
        if (tooLarge) request.cancel();
      });
      underWay.add(request);
      try {
        return (await request).rawBody;
      } catch (cause) {
        if (tooLarge) throw new Error(overLimit(maxBytes), { cause });
        if (!(cause instanceof HTTPError)) throw cause;
        const { statusCode } = cause.response;
        throw new (statusCode === 404 ? NotFoundError : Error)(`the server answered ${statusCode}`, { cause });
      } finally {
        underWay.delete(request);
      }
    },
    close() {
      closing.abort();
      for (const request of underWay) request.cancel();
      agent.http.destroy();
      agent.https.destroy();
    },
  };
}
