import { getWallClockDate } from "../../i18n/createFormatters";

/** Returns a Date that shows the clock where the photo was taken, or null if it has no time. */
export function getTakenDate({ takenAt, utcOffsetMinutes }) {
  if (takenAt === null) return null;
  return utcOffsetMinutes === null
    ? new Date(takenAt)
    : getWallClockDate(takenAt, utcOffsetMinutes);
}
