import { collectBodySchema } from '@parliament/minutes/backend';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { installOf } from '../http/guards.ts';
import { collectAlerts } from './outbox.ts';

export const alertRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  app.post('/alerts/collect', { schema: { body: collectBodySchema } }, async (request) => ({
    alerts: await collectAlerts(context, installOf(request), request.body.after),
  }));
};
