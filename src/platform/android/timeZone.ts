import { millisecondsInDay } from 'date-fns/constants';

// Twice the number of entries in Hermes's cache.
const PROBE_COUNT = 64;
// Hermes merges instants up to 19 days apart into one entry.
const PROBE_INTERVAL_MS = 60 * millisecondsInDay;

/**
 * Makes `Date` use the current time zone. Hermes caches UTC offsets, and React Native never
 * resets that cache (facebook/hermes#1751). Hermes reads the system's zone on each cache miss,
 * so these lookups replace every stale entry, and the standard offset too.
 */
export function refreshTimeZone(): void {
  const nowMs = Date.now();
  for (let index = 0; index < PROBE_COUNT; index++) {
    new Date(nowMs + index * PROBE_INTERVAL_MS).getTimezoneOffset();
  }
}
