import { clamp } from "../utils/clamp";

export const RETENTION_DAYS = 30;

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the latest `deletedAt` whose retention period has ended at `now`. */
export function getExpiryCutoff(now) {
  return now - RETENTION_DAYS * MILLISECONDS_PER_DAY;
}

/** Returns the days, rounded up and at least 1, until a row deleted at `deletedAt` is purged. */
export function getRemainingDays(deletedAt, now) {
  const remainingDays = Math.ceil((deletedAt - getExpiryCutoff(now)) / MILLISECONDS_PER_DAY);
  return clamp(remainingDays, 1, RETENTION_DAYS);
}
