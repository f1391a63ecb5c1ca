import { Failure } from '../failure';

export const SILENCE_LIMIT_MS = 30_000;

/** The host answered a `Range` request with other bytes than those asked for. */
export class RangeIgnored extends Error {}

export interface Download {
  url: string;
  range?: { offset: number; length: number };
  maxBytes: number;
}

function checkReply({ status, headers }: Response, { range, maxBytes }: Download): void {
  if (status !== 200 && !(range && status === 206)) throw new Failure('refused');
  if (range) {
    const asked = `bytes ${range.offset}-${range.offset + range.length - 1}/`;
    if (status === 200 || !headers.get('content-range')?.startsWith(asked)) throw new RangeIgnored();
  }
  if (Number(headers.get('content-length')) > maxBytes) throw new Failure('tooLarge');
}

/** Streams a reply to `onChunk`, and returns its length. Expo's `fetch`, unlike React Native's, does not buffer it. */
export async function download(
  request: Download,
  onChunk: (bytes: Uint8Array<ArrayBuffer>) => void | Promise<void>,
): Promise<number> {
  const { url, range, maxBytes } = request;
  const abort = new AbortController();

  function fromNetwork<Value>(step: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Failure('timeout')), SILENCE_LIMIT_MS);
      step.then(resolve, (cause) => reject(new Failure('offline', cause))).finally(() => clearTimeout(timer));
    });
  }

  try {
    const headers = range && { Range: `bytes=${range.offset}-${range.offset + range.length - 1}` };
    const reply = await fromNetwork(
      fetch(url, { headers, signal: abort.signal, cache: 'no-store', credentials: 'omit' }),
    );
    checkReply(reply, request);
    const reader = reply.body?.getReader();
    let received = 0;
    while (reader) {
      const { done, value } = await fromNetwork(reader.read());
      if (done) break;
      received += value.length;
      if (received > maxBytes) throw new Failure('tooLarge');
      await onChunk(value);
    }
    return received;
  } catch (error) {
    abort.abort();
    throw error;
  }
}

/** A small reply, whole. */
export async function downloadBytes(request: Download): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(request.maxBytes);
  let length = 0;
  await download(request, (chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  return bytes.slice(0, length);
}
