import { buildWebIfStale } from './lib/expo.ts';

buildWebIfStale();
// In this process, so that stopping it stops the server.
await import('../cli/main.ts');
