import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { keyword, tempFolder, testServer } from './support/server.ts';

const SCRIPT = '/_expo/static/js/web/index-0a1b.js';

function webServer(settings = {}, limits = {}) {
  const root = tempFolder();
  mkdirSync(join(root, '_expo/static/js/web'), { recursive: true });
  writeFileSync(join(root, SCRIPT), 'start()');
  writeFileSync(join(root, 'favicon.ico'), 'icon');
  writeFileSync(join(root, 'index.html'), '<html><head><title>App</title></head><body></body></html>');
  return testServer('SQLite', { web: { root, settings }, limits });
}

test('every page path gets the app, even a malformed one', async () => {
  const { url } = await webServer({ minutesUrl: 'sample' });
  const paths = [
    '/',
    '/index.html',
    '/meeting/121705261X01420250221/12',
    '/keyword/消費税',
    '/keyword/Node.js',
  ];
  for (const path of [
    ...paths,
    '/keyword/%E6%B6',
    '/speaker/100%',
    '/keyword/%00',
    `/keyword/${'税'.repeat(400)}`,
  ]) {
    const response = await fetch(url + path);
    expect([path, response.status, response.headers.get('cache-control')]).toEqual([path, 200, 'no-cache']);
    expect(await response.text()).toContain(
      '<script id="app-settings" type="application/json">{"minutesUrl":"sample"}</script></head>',
    );
  }
});

test('a setting stays text inside the page', async () => {
  const settings = { minutesUrl: "http://127.0.0.1/</script>$&$'", backendUrl: '/', minutesGapMs: 0 };
  const page = await (await fetch((await webServer(settings)).url)).text();
  expect(JSON.parse(/application\/json">(.*?)<\/script>/.exec(page)[1])).toEqual(settings);
});

test('hashed files are cached for long, and a missing one is not the page', async () => {
  const { url } = await webServer();
  expect((await fetch(url + SCRIPT)).headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${url}/favicon.ico`)).headers.get('cache-control')).toBe('no-cache');
  expect((await fetch(`${url}/_expo/static/js/web/gone.js`)).status).toBe(404);
});

test('files and pages do not count against the rate limit', async () => {
  const server = await webServer({}, { requestsPerAddressPerMinute: 3 });
  for (const path of Array(5).fill([SCRIPT, '/timeline']).flat()) {
    expect((await fetch(server.url + path)).status).toBe(200);
  }
  const reader = await server.reader([keyword('消費税')]);
  expect((await reader.unfollow('k')).body).toEqual({ revision: 2 });
  expect((await reader.unfollow('k')).status).toBe(429);
});
