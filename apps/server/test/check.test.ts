import { expect, test } from 'vitest';
import { keyword, sitting, testServer } from './support/server.ts';

test('a late meeting alerts', async () => {
  const server = await testServer('SQLite');
  const reader = await server.reader([keyword('消費税')]);
  await server.runCheck();
  await server.publishAndCheck(sitting('2025-03-12', ['消費税', '消費税']));
  expect(await reader.collect()).toEqual(['2 new remarks mention keyword 消費税']);
});
