export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const DEFAULT_LIMITS = {
  bodyBytes: 256 * 1024,
  // 60,000 characters still fit when a client escapes every one.
  summaryBodyBytes: 1024 * 1024,
  requestsPerAddressPerMinute: 1200,
  requestsPerInstallPerMinute: 120,
  newInstallsPerAddressPerHour: 300,
  summariesPerAddressPerHour: 60,
  summariesPerInstallPerHour: 20,
  /** Besides the one being written. */
  waitingSummaries: 3,
  silentInstallDays: 180,
  /** How long a crashed instance keeps the others from checking. */
  leaseMs: 2 * MINUTE_MS,
};
export type Limits = typeof DEFAULT_LIMITS;

/** For tests and benchmarks, whose many installs share one address. */
export const NO_RATE_LIMITS: Partial<Limits> = {
  requestsPerAddressPerMinute: Number.MAX_SAFE_INTEGER,
  requestsPerInstallPerMinute: Number.MAX_SAFE_INTEGER,
  newInstallsPerAddressPerHour: Number.MAX_SAFE_INTEGER,
  summariesPerAddressPerHour: Number.MAX_SAFE_INTEGER,
  summariesPerInstallPerHour: Number.MAX_SAFE_INTEGER,
};
