import type { AddressInfo } from 'node:net';
import { createChecker } from './check/checker.ts';
import type { Context } from './context.ts';
import { openDatabase, type DatabaseLocation } from './db/open.ts';
import { buildApp, type HttpOptions } from './http/app.ts';
import { DEFAULT_LIMITS, type Limits } from './limits.ts';

export { NO_RATE_LIMITS } from './limits.ts';
export { createStandInSummarizer } from './summaries/stand-in.ts';

export interface ServerOptions
  extends
    HttpOptions,
    Pick<Context, 'source' | 'summarizer' | 'pushSender'>,
    Partial<Pick<Context, 'now' | 'log'>> {
  /** Any free port by default. */
  port?: number;
  /** Loopback by default. */
  host?: string;
  /** In memory by default. */
  database?: DatabaseLocation;
  /** Whether the check runs by itself every six hours. Off by default. */
  schedule?: boolean;
  limits?: Partial<Limits>;
}

export interface RunningServer {
  url: string;
  /** A follow's first check is its silent baseline. Rejects if the source fails. */
  runCheck(): Promise<void>;
  close(): Promise<void>;
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { source, summarizer, pushSender, now = Date.now, log = console.error } = options;
  const { port = 0, host = '127.0.0.1', database = 'memory' } = options;
  const db = await openDatabase(database).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database cannot be opened: ${cause.message || cause.code}`, { cause });
  });
  const context = {
    db,
    source,
    summarizer,
    pushSender,
    now,
    log,
    limits: { ...DEFAULT_LIMITS, ...options.limits },
  };
  try {
    const app = await buildApp(context, options);
    await app.listen({ port, host });
    const checker = createChecker(context);
    if (options.schedule) checker.schedule();
    return {
      url: urlOf(app.server.address() as AddressInfo),
      runCheck: checker.run,
      async close() {
        await Promise.all([app.close(), checker.stop()]);
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
