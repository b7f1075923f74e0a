import {
  collectAnswerSchema,
  INSTALL_HEADER,
  problemSchema,
  revisionAnswerSchema,
  summarySchema,
  type DeviceBody,
  type FollowsBody,
  type Problem,
  type SummaryBody,
} from '@parliament/minutes/backend';
import type { z } from 'zod';
import { installId } from './install-id';
import { backendUrl } from './settings';

const TIMEOUT_MS = 15_000;
// The server gives a model five minutes, and three summaries may be ahead of this one.
const SUMMARY_TIMEOUT_MS = 20 * 60_000;

export class BackendError extends Error {
  override readonly name = 'BackendError';
  /** `unreachable` covers every answer that is not the server's own, such as a captive portal's. */
  readonly code: Problem['code'] | 'unreachable';

  constructor(code: BackendError['code'], options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}

async function call<Answer>(
  method: 'PUT' | 'POST' | 'DELETE',
  path: string,
  schema: z.ZodType<Answer>,
  body?: object,
  timeoutMs = TIMEOUT_MS,
): Promise<Answer> {
  try {
    const response = await fetch(`${backendUrl?.replace(/\/+$/, '')}${path}`, {
      method,
      headers: { [INSTALL_HEADER]: await installId(), 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const answer: unknown = await response.json();
    if (!response.ok) throw new BackendError(problemSchema.parse(answer).code);
    return schema.parse(answer);
  } catch (cause) {
    throw cause instanceof BackendError ? cause : new BackendError('unreachable', { cause });
  }
}

export const hasBackend = backendUrl !== null;

/** One attempt each. All reject with a `BackendError`. */
export const backend = {
  putDevice: (body: DeviceBody) => call('PUT', '/device', revisionAnswerSchema, body),
  putFollows: (body: FollowsBody) => call('PUT', '/follows', revisionAnswerSchema, body),
  deleteFollow: (id: string, revision: number) =>
    call('DELETE', `/follows/${id}?revision=${revision}`, revisionAnswerSchema),
  collectAlerts: (after: number) => call('POST', '/alerts/collect', collectAnswerSchema, { after }),
  summarize: (body: SummaryBody) => call('POST', '/summaries', summarySchema, body, SUMMARY_TIMEOUT_MS),
};
