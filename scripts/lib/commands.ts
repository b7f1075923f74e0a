import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'apps/mobile');

/** What the caller wrote after `--`. */
export const ARGUMENTS = process.argv.slice(2);

/** Keeps Expo's tools from contacting Expo. */
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' };

/** Runs a program, or a package's command, to its end. If it fails, so does this process. */
export function run(command: string, args: string[], { env, ...options }: SpawnSyncOptions = {}): void {
  // Windows starts a package's command only through its shell, which needs the arguments quoted.
  const shell = process.platform === 'win32';
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status, error } = spawnSync(command, shell ? args.map((arg) => `"${arg}"`) : args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell,
    env: { ...process.env, ...EXPO_OFFLINE, PATH, ...env },
    ...options,
  });
  if (status === 0) return;
  console.error(`Failed: ${[command, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}
