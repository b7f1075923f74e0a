import { readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** The web app prefers these to the values that it was built with. */
export interface PageSettings {
  /** `sample` means the sample minutes. */
  minutesUrl?: string;
  backendUrl?: string;
  minutesGapMs?: number;
}

export interface WebOptions {
  /** The exported web app. */
  root: string;
  settings?: PageSettings;
}

// Expo puts a content hash in the name of every file in these folders.
const HASHED_FILE = /^\/?(_expo|assets)[\\/]/;

export async function readPage({ root, settings = {} }: WebOptions): Promise<string> {
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  const html = await readFile(join(root, 'index.html'), 'utf8');
  return html.replace(
    '</head>',
    () => `<script id="app-settings" type="application/json">${json}</script></head>`,
  );
}

/** Any other address is the app's to route, and to explain if it is a bad link. */
export function wantsPage({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !HASHED_FILE.test(url);
}

export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  // A page's address names a keyword or speaker, which no other site should learn.
  return reply
    .headers({ 'cache-control': 'no-cache', 'referrer-policy': 'no-referrer' })
    .type('text/html; charset=utf-8')
    .send(page);
}

export async function serveFiles(app: FastifyInstance, { root }: WebOptions): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(root),
    wildcard: false,
    index: false,
    globIgnore: ['index.html'],
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = HASHED_FILE.test(relative(root, path));
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
