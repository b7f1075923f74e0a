import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { readChecker } from './state.ts';

export const healthRoutes: FastifyPluginAsyncZod<Context> = async (app, { db, now }) => {
  app.get('/health', async () => {
    const state = await readChecker(db);
    const { checked_at: checkedAt } = state;
    return {
      status: 'ok',
      lastCheckAgeSeconds: checkedAt === null ? null : Math.max(0, Math.floor((now() - checkedAt) / 1000)),
      checking: state.lease_until > now(),
      termsBehind: state.watches_behind,
      pushPaused: (state.push_paused_until ?? 0) > now(),
    };
  });
};
