import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

import express, { type Router } from 'express';

import { buildCatalogue } from '../build/build-catalogue.ts';
import { demoAgency } from '../demo/agency.ts';
import type { Night } from '../demo/nights.ts';
import { PublisherError } from '../errors.ts';
import { readMeta } from '../published.ts';
import { catalogueRouter, listen, type Listening } from '../serve/catalogue-server.ts';
import { WEB_FOLDER } from './web-folder.ts';

export interface AppServerOptions {
  /** A published folder to serve instead of the demonstration. */
  catalogue?: string;
  /** 0, the default, picks a free one. */
  port?: number;
  webFolder?: string;
}

export interface AppServer extends Listening {
  /** Moves the demonstration's agency to that night, and publishes it. */
  publishNight(night: Night): Promise<void>;
}

function webRouter(root: string, { demonstration }: { demonstration: boolean }): Router {
  const path = join(root, 'index.html');
  if (!existsSync(path)) throw new PublisherError(`There is no web build in ${root}. Run npm start.`);
  const page = async () =>
    (await readFile(path, 'utf8')).replace('<html', demonstration ? '<html data-demonstration' : '<html');
  return (
    express
      .Router()
      // The export keeps assets under their packages' paths, which pnpm puts in a dot folder.
      .use(express.static(root, { dotfiles: 'allow', index: false, redirect: false }))
      .get('/{*route}', async (request, response, next) =>
        extname(request.path) === '' ? response.send(await page()) : next(),
      )
  );
}

/** Serves the web build and a catalogue on one loopback origin. It resolves once the catalogue is there. */
export async function startAppServer({
  catalogue,
  port = 0,
  webFolder = WEB_FOLDER,
}: AppServerOptions = {}): Promise<AppServer> {
  const web = webRouter(webFolder, { demonstration: catalogue === undefined });
  const app = express().disable('x-powered-by').set('env', 'production');
  if (catalogue !== undefined) {
    readMeta(catalogue);
    const server = await listen(app.use(catalogueRouter(catalogue), web), port);
    return { ...server, publishNight: () => Promise.reject(new Error('Only the demonstration has nights.')) };
  }

  const { url, close: stopListening } = await listen(app, port);
  const out = await mkdtemp(join(tmpdir(), 'vet-drug-reference-'));
  let agency = demoAgency();
  app.use(catalogueRouter(out), (request, response, next) => agency(request, response, next), web);

  async function publishNight(night: Night) {
    agency = demoAgency({ night });
    const { problems } = await buildCatalogue({ out, source: url, rate: 0, fictitious: true });
    if (problems.length > 0) throw new PublisherError(`The demonstration is incomplete:\n${problems.join('\n')}`);
  }
  async function close() {
    await stopListening();
    await rm(out, { recursive: true, force: true });
  }

  try {
    await publishNight(1);
  } catch (error) {
    await close();
    throw error;
  }
  return { url, close, publishNight };
}
