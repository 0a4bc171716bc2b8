const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_POSITION_AGE_MS = 5 * MILLISECONDS_PER_MINUTE;
const EXIF_DATE_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^([+-])(\d\d):(\d\d)$/;

/** Returns the time columns of a photo taken at `takenAt` in the phone's time zone. */
export function getTimeStamp(takenAt) {
  return { takenAt, utcOffsetMinutes: -new Date(takenAt).getTimezoneOffset() || 0 };
}

/** Returns the coordinate columns for `position`, which are null if it is missing or stale. */
export function getLocationStamp(position, takenAt) {
  const isFresh = position && takenAt - position.timestamp <= MAX_POSITION_AGE_MS;
  return isFresh
    ? { latitude: position.latitude, longitude: position.longitude }
    : { latitude: null, longitude: null };
}

/**
 * Returns the time columns from a library image's EXIF tags, which are null if it has no capture
 * time. A time without an offset is read in the phone's time zone.
 */
export function getExifTimeStamp(exif) {
  const [, year, month, day, time] = EXIF_DATE_TIME.exec(exif?.DateTimeOriginal) ?? [];
  const [offset = "", sign, hours, minutes] = EXIF_OFFSET.exec(exif?.OffsetTimeOriginal) ?? [];
  const takenAt = time ? Date.parse(`${year}-${month}-${day}T${time}${offset}`) : NaN;
  if (Number.isNaN(takenAt)) return { takenAt: null, utcOffsetMinutes: null };
  if (!offset) return getTimeStamp(takenAt);
  const distanceMinutes = Number(hours) * 60 + Number(minutes);
  return { takenAt, utcOffsetMinutes: sign === "-" ? -distanceMinutes : distanceMinutes };
}
