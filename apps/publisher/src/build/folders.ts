import { isAbsolute, join, relative, resolve, sep } from 'node:path';

import { PublisherError } from '../errors.ts';
import { catalogueFolder } from '../published.ts';

export function originOf(source: string): string {
  const url = URL.canParse(source) ? new URL(source) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new PublisherError(`The source must be an origin such as http://127.0.0.1:8701, not "${source}".`);
  }
  return url.origin;
}

/**
 * Each source has a folder of its own in the cache. In a cache that the operator names, a source is known by its host
 * alone, so that it may move to another port.
 */
export function cacheFolder(out: string, cache: string | undefined, origin: string): string {
  const { host, hostname } = new URL(origin);
  const folder = resolve(
    cache ?? join(out, '.cache'),
    (cache === undefined ? host : hostname).replace(/[^\w.-]/g, '_'),
  );
  const fromCatalogue = relative(catalogueFolder(out), folder);
  if (fromCatalogue.split(sep)[0] !== '..' && !isAbsolute(fromCatalogue)) {
    throw new PublisherError(`The cache cannot be inside ${catalogueFolder(out)}, which is public.`);
  }
  return folder;
}
