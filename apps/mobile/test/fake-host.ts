import { createHash } from 'node:crypto';

import { pack, period, publish, record, substance, term } from '@vdr/catalogue/testing';

export const pdfOf = (text) => new Uint8Array(Buffer.from(`%PDF-1.4\n${text}\n%%EOF\n`));
export const editionOf = (pdf) => ({
  publishedAt: null,
  fileHash: createHash('sha256').update(pdf).digest('hex'),
  revision: 'r',
});

/** An INVENTED medicine for cattle, whose milk withdrawal is what the tests change. */
export const medicine = (number, milkHours = '60', fields = {}) =>
  record({
    registrationNumber: `${number} ESP`,
    name: `INVENTOL ${number} 150 mg/ml SOLUCION INYECTABLE`,
    composition: [substance('AMOXICILINA TRIHIDRATO', '172.2', 'mg', '1', 'ml')],
    indications: [term('Bovino', 'Mastitis')],
    withdrawalPeriods: [period('Bovino', 'Carne', '7', 'Días'), period('Bovino', 'Leche', milkHours, 'Horas')],
    packs: [pack(`99${number}`)],
    ...fields,
  });

const CHUNK_BYTES = 1500;

function streamOf(bytes, { dropAfter = Infinity, stallAfter = Infinity }) {
  let sent = 0;
  return new ReadableStream({
    pull(stream) {
      if (sent >= stallAfter) return new Promise(() => undefined);
      if (sent >= dropAfter) return stream.error(new TypeError('Connection reset'));
      if (sent >= bytes.length) return stream.close();
      stream.enqueue(bytes.slice(sent, (sent += CHUNK_BYTES)));
    },
  });
}

/**
 * Stands in for the catalogue's host and the agency's PDFs. Its `switches`:
 * `offline`, `status`, `delayMs`, `ignoreRange`, `wrongRange`, `dropAfter` and `stallAfter` (bytes of each reply),
 * and `tamper(bytes)`. All but `offline` leave `meta.json` alone.
 */
export function fakeHost() {
  const host = {
    files: new Map(),
    switches: {},
    requests: [],

    async publish(records, options) {
      const { meta, bytes } = await publish(records, options);
      host.files.set(`${meta.version}.json.gz`, bytes);
      host.setMeta(meta);
      return meta;
    },

    setMeta: (meta) => host.files.set('meta.json', new Uint8Array(Buffer.from(JSON.stringify(meta)))),

    async fetch(url, { headers } = {}) {
      const name = url.split('/').pop();
      if (host.switches.offline) throw new TypeError('Network request failed');
      const switches = name === 'meta.json' ? {} : host.switches;
      const whole = host.files.has(name) && (switches.tamper ?? ((bytes) => bytes))(host.files.get(name));
      const request = { name, range: headers?.Range, bytes: 0 };
      host.requests.push(request);
      if (switches.delayMs) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
      if (switches.status || !whole) return new Response(null, { status: switches.status ?? 404 });

      const range = switches.ignoreRange ? undefined : request.range?.match(/\d+/g).map(Number);
      const body = range ? whole.slice(range[0], range[1] + 1) : whole;
      request.bytes = body.length;
      const contentRange = range && `bytes ${switches.wrongRange ? 0 : range[0]}-${range[1]}/${whole.length}`;
      return {
        status: range ? 206 : 200,
        headers: new Headers(range && { 'content-range': contentRange }),
        body: streamOf(body, switches),
      };
    },
  };
  return host;
}
