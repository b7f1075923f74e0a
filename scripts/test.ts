import { provideChromium } from './lib/chromium.ts';
import { MOBILE, run } from './lib/commands.ts';
import { buildWebIfStale } from './lib/expo.ts';

run('eslint', ['.']);
run('prettier', ['--check', '.']);
for (const project of ['packages/minutes', '.', 'apps/mobile']) run('tsc', ['-p', project]);
run('vitest', ['run']);
run('jest', [], { cwd: MOBILE });
buildWebIfStale();
provideChromium();
run('playwright', ['test']);
