import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './lib/commands.ts';
import { buildWebIfStale } from './lib/expo.ts';

buildWebIfStale();
await build({
  absWorkingDir: ROOT,
  entryPoints: ['cli/main.ts'],
  outfile: manifest.bin['parliament-minutes'],
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The workspaces are never published, so all but the native module goes into the one file.
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFor } from 'node:module';
const require = requireFor(import.meta.url);`,
  },
});
