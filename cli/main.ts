import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { startServer } from '../apps/server/src/start.ts';
import manifest from '../package.json' with { type: 'json' };
import { readSettings, type Settings } from './settings.ts';
import { isSample, serverOptionsFor } from './wiring.ts';

// The same from cli/ in a checkout and from build/ in a package.
const WEB_ROOT = fileURLToPath(new URL('../apps/mobile/dist', import.meta.url));

const HELP = `Usage: parliament-minutes [--sample]

Serves the reader for the minutes of Japan's Diet, and its server, at one address.

Options:
  --sample       Use invented sample minutes, which need no network
  -h, --help     Show this text
  -v, --version  Show the version

Environment:
  PORT              8080 by default; 0 takes any free port
  HOST              127.0.0.1 by default; 0.0.0.0 lets other devices in
  DATA_DIR          Folder for the SQLite database; ./data by default
  DATABASE_URL      postgres://... to use PostgreSQL instead
  MINUTES_URL       The minutes API; the National Diet Library's by default
  SUMMARIZER_URL    Your chat-completions server; without one, no summaries
  SUMMARIZER_MODEL  The model to ask it for
  PUSH_GATEWAY_URL  Your push gateway; without one, the app collects its alerts

Every setting: ${fileURLToPath(new URL('../docs/server.md', import.meta.url))}`;

function explain(error: NodeJS.ErrnoException, { HOST, PORT }: Settings): string {
  if (error.code === 'EADDRINUSE') return `Port ${PORT} is in use. Set PORT to another.`;
  if (error.syscall === 'listen' || error.syscall === 'getaddrinfo') {
    return `Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`;
  }
  return error.message;
}

async function serve(settings: Settings): Promise<void> {
  if (!existsSync(join(WEB_ROOT, 'index.html')))
    throw new Error('The web app is not built. Run npm run build.');
  const server = await startServer(serverOptionsFor(settings, WEB_ROOT)).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(explain(error, settings));
    },
  );
  console.log(
    `Parliament Minutes is at ${server.url}${isSample(settings) ? ' with invented sample minutes' : ''}`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Exits without waiting out the request queue's pause.
    process.once(signal, () => void server.close().finally(() => process.exit()));
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      sample: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(manifest.version);
  else await serve(readSettings(process.env, values.sample));
}

await main().catch((error: Error) => {
  console.error(`${error.message}\nSee parliament-minutes --help.`);
  process.exitCode = 1;
});
