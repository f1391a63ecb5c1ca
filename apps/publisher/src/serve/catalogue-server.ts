import { once } from 'node:events';
import { createServer, STATUS_CODES, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type ErrorRequestHandler, type Router } from 'express';

import { PublisherError } from '../errors.ts';
import { catalogueFolder } from '../published.ts';

export interface Listening {
  url: string;
  close(): Promise<void>;
}

const refuse: ErrorRequestHandler = (error: { status?: number; headers?: object }, _request, response, next) => {
  if (response.headersSent) return next(error);
  const status = error.status ?? 500;
  response.status(status).set({ ...error.headers, 'Cache-Control': 'no-store' });
  response.type('text').send(STATUS_CODES[status]);
};

/** Answers `/catalogue/*` from the published folder `dir`, as a production host must. Mount it at the root. */
export function catalogueRouter(dir: string): Router {
  return express.Router().use(
    '/catalogue',
    cors({
      methods: ['GET', 'HEAD'],
      exposedHeaders: ['Accept-Ranges', 'Content-Length', 'Content-Range', 'ETag'],
      maxAge: 86_400,
    }),
    express.static(catalogueFolder(dir), {
      index: false,
      redirect: false,
      fallthrough: false,
      setHeaders(response, path) {
        const isSnapshot = path.endsWith('.json.gz');
        response.setHeader('Cache-Control', isSnapshot ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('X-Content-Type-Options', 'nosniff');
      },
    }),
    refuse,
  );
}

/** Listens on loopback. Port 0 picks a free one. */
export async function listen(handler: RequestListener, port: number): Promise<Listening> {
  const server = createServer(handler).listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new PublisherError(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export const serveCatalogue = (dir: string, port: number): Promise<Listening> =>
  listen(express().disable('x-powered-by').use(catalogueRouter(dir)), port);
