import { isIP } from 'node:net';
import { LIBRARY_URL } from '@parliament/minutes';
import { SAMPLE_URL } from '@parliament/minutes/sample';
import { z } from 'zod';
import { FULL_CONTEXT_TOKENS } from '../apps/server/src/summaries/chat-model.ts';

function isWebAddress(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, username, password } = new URL(text);
  return /^https?:$/.test(protocol) && !username && !password;
}

const ADDRESS = 'must be an http:// or https:// address with no user name or password';
const address = z.string().refine(isWebAddress, ADDRESS);
const addressOr = (word: string): z.ZodString =>
  z.string().refine((text) => text === word || isWebAddress(text), `${ADDRESS}, or "${word}"`);
const key = z.string().regex(/^[!-~]+$/, 'must be printable ASCII without spaces');

function wholeNumber(least: number, most: number): z.ZodType<number, string> {
  return z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= least && +text <= most,
      `must be a whole number from ${least} to ${most}`,
    )
    .transform(Number);
}

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, ''))),
      'must be IP addresses or ranges, separated by commas',
    )
    .optional(),
  MINUTES_URL: addressOr(SAMPLE_URL).optional(),
  EXPO_PUBLIC_MINUTES_URL: addressOr(SAMPLE_URL).optional(),
  EXPO_PUBLIC_BACKEND_URL: addressOr('/').default('/'),
  EXPO_PUBLIC_MINUTES_GAP_MS: wholeNumber(0, 60_000).optional(),
  SUMMARIZER_URL: address.optional(),
  SUMMARIZER_MODEL: z.string().default('default'),
  SUMMARIZER_CONTEXT_TOKENS: wholeNumber(4096, 10_000_000).default(FULL_CONTEXT_TOKENS),
  SUMMARIZER_KEY: key.optional(),
  SAMPLE_SUMMARY: z.enum(['valid', 'malformed'], 'must be "valid" or "malformed"').default('valid'),
  PUSH_GATEWAY_URL: address.optional(),
  PUSH_GATEWAY_KEY: key.optional(),
});

/** `MINUTES_URL` is the server's source and `EXPO_PUBLIC_MINUTES_URL` the page's. */
export type Settings = z.infer<typeof settingsSchema> &
  Record<'MINUTES_URL' | 'EXPO_PUBLIC_MINUTES_URL', string>;

/** An empty variable counts as unset. An error names each bad one but not its value, which may be a secret. */
export function readSettings(env: NodeJS.ProcessEnv, useSample: boolean): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const sample = useSample && { MINUTES_URL: SAMPLE_URL, EXPO_PUBLIC_MINUTES_URL: SAMPLE_URL };
  const { data, error } = settingsSchema.safeParse({ ...Object.fromEntries(given), ...sample });
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
  return {
    ...data,
    MINUTES_URL: data.MINUTES_URL ?? data.EXPO_PUBLIC_MINUTES_URL ?? LIBRARY_URL,
    EXPO_PUBLIC_MINUTES_URL: data.EXPO_PUBLIC_MINUTES_URL ?? data.MINUTES_URL ?? LIBRARY_URL,
  };
}
