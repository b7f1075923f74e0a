import {
  deleteQuerySchema,
  deviceBodySchema,
  followIdSchema,
  followsBodySchema,
} from '@parliament/minutes/backend';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { installOf, rateGuard } from '../http/guards.ts';
import { HOUR_MS } from '../limits.ts';
import { deleteFollow, replaceFollows } from './follows.ts';
import { isKnownInstall, saveDevice } from './installs.ts';

export const deviceRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  const admitNewInstall = rateGuard(app, 'address', context.limits.newInstallsPerAddressPerHour, HOUR_MS);

  app.put('/device', { schema: { body: deviceBodySchema } }, async (request) => {
    const installId = installOf(request);
    if (!(await isKnownInstall(context.db, installId))) await admitNewInstall(request);
    return { revision: await saveDevice(context, installId, request.body) };
  });

  app.put('/follows', { schema: { body: followsBodySchema } }, async (request) => ({
    revision: await replaceFollows(context, installOf(request), request.body),
  }));

  app.delete(
    '/follows/:id',
    {
      schema: { params: z.object({ id: followIdSchema }), querystring: deleteQuerySchema },
      // Fastify refuses an empty body that is labelled as JSON, which many clients send.
      onRequest: async ({ raw }) => void delete raw.headers['content-type'],
    },
    async (request) => ({
      revision: await deleteFollow(context, installOf(request), request.params.id, request.query.revision),
    }),
  );
};
