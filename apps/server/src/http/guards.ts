import { INSTALL_HEADER, installIdSchema } from '@parliament/minutes/backend';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { digestOf } from '../db/tables.ts';
import { Refusal } from './problems.ts';

export type Guard = (request: FastifyRequest) => Promise<void>;

/** The stored name of the calling install. Its secret goes no further than this. */
export function installOf(request: FastifyRequest): string {
  const secret = installIdSchema.safeParse(request.headers[INSTALL_HEADER]).data;
  if (!secret) throw new Refusal('no-install-id', `The ${INSTALL_HEADER} header must hold a UUID.`);
  return digestOf(secret.toLowerCase());
}

/** Each guard counts by itself, so several can stand before one route. */
export function rateGuard(
  app: FastifyInstance,
  per: 'address' | 'install',
  max: number,
  timeWindow: number,
): Guard {
  const count = app.createRateLimit({
    max,
    timeWindow,
    ...(per === 'install' && { keyGenerator: installOf }),
  });
  return async (request) => {
    const rate = await count(request);
    if (rate.isAllowed || !rate.isExceeded) return;
    const message = `Too many requests from this ${per}. Try again in ${rate.ttlInSeconds} s.`;
    throw new Refusal('rate-limited', message, rate.ttlInSeconds);
  };
}
