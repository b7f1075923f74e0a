import type { Problem } from '@parliament/minutes/backend';
import type { FastifyError, FastifyReply } from 'fastify';

const STATUS: Record<Problem['code'], number> = {
  invalid: 400,
  'no-install-id': 401,
  'unknown-install': 404,
  'not-found': 404,
  'too-large': 413,
  'rate-limited': 429,
  'no-summarizer': 501,
  'summary-failed': 502,
  unavailable: 503,
};
const LONGEST_MESSAGE = 300;

/** Thrown anywhere under a route, it becomes the answer. */
export class Refusal extends Error {
  readonly code: Problem['code'];
  readonly retryAfterSeconds?: number;

  constructor(code: Problem['code'], message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new Refusal('too-large', 'The body is too large.');
  if (statusCode < 500) return new Refusal('invalid', message.slice(0, LONGEST_MESSAGE));
  return new Refusal('unavailable', 'The server cannot do this now. Try again later.');
}

export function sendRefusal(
  reply: FastifyReply,
  { code, message, retryAfterSeconds }: Refusal,
): FastifyReply {
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.status(STATUS[code]).send({ code, message } satisfies Problem);
}
