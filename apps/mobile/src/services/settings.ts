import { LIBRARY_URL } from '@parliament/minutes';
import { SAMPLE_URL } from '@parliament/minutes/sample';
import { z } from 'zod';
import { servedSettings } from './served-settings';

const served = z
  .object({ minutesUrl: z.string(), backendUrl: z.string(), minutesGapMs: z.number() })
  .partial()
  .parse(servedSettings);

const builtGap = process.env.EXPO_PUBLIC_MINUTES_GAP_MS;

export const minutesUrl: string = served.minutesUrl || process.env.EXPO_PUBLIC_MINUTES_URL || LIBRARY_URL;
export const isSample = minutesUrl === SAMPLE_URL;
/** Null when there is no server. `/` is the page's own. */
export const backendUrl: string | null = served.backendUrl || process.env.EXPO_PUBLIC_BACKEND_URL || null;
/** Honoured only for a source on this machine. */
export const minutesGapMs: number | undefined =
  served.minutesGapMs ?? (builtGap ? Number(builtGap) : undefined);

/** Keeps what is stored for the sample apart from real follows. */
export const STORAGE_PREFIX = isSample ? 'sample/' : 'library/';
