import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { MOBILE, ROOT, run } from './commands.ts';

const WEB_BUILD = join(MOBILE, 'dist');
// Inside the build, so that any other export removes it.
const STAMP = join(WEB_BUILD, '.inputs');
const NOT_INPUT = /^(node_modules|dist|test|android|ios|\.expo)$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => (NOT_INPUT.test(name) ? [] : filesUnder(join(path, name))));
}

/** Of the files and of the EXPO_PUBLIC_* values, which Expo writes into the code. */
function fingerprint(files: string[]): string {
  const values = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(values.sort()));
  for (const file of files) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

const webInputs = (): string =>
  fingerprint([MOBILE, join(ROOT, 'packages'), join(ROOT, 'package-lock.json')].flatMap(filesUnder));

export function expoExport(args: string[]): void {
  run('expo', ['export', ...args], {
    cwd: MOBILE,
    // To stderr, since `npm pack` prints the package's name on stdout.
    stdio: ['ignore', 2, 2],
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

export function buildWeb(): void {
  const inputs = webInputs();
  rmSync(STAMP, { force: true });
  expoExport(['--platform', 'web', '--output-dir', WEB_BUILD]);
  writeFileSync(STAMP, inputs);
}

export function buildWebIfStale(): void {
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== webInputs()) buildWeb();
}
