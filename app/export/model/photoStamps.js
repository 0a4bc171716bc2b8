const MILLISECONDS_PER_MINUTE = 60_000;
const COORDINATE_DECIMAL_PLACES = 5;

/**
 * Returns a Date whose UTC fields show the clock where the photo was taken, or null for a photo
 * without a time. Unlike local fields, these do not depend on the exporting phone's time zone.
 */
export function getClockDate({ takenAt, utcOffsetMinutes }) {
  if (takenAt === null) return null;
  const offsetMinutes = utcOffsetMinutes ?? -new Date(takenAt).getTimezoneOffset();
  return new Date(takenAt + offsetMinutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the cell for a YYYY-MM-DD `calendarDate`. */
export function createDateCell(calendarDate, { t, formatters }) {
  return {
    text: formatters.formatDate(calendarDate),
    value: new Date(`${calendarDate}T00:00:00Z`),
    numberFormat: t("document.excelDateFormat"),
  };
}

function createTimeCell(clockDate) {
  const minuteOfDay = clockDate.getUTCHours() * 60 + clockDate.getUTCMinutes();
  return {
    text: clockDate.toISOString().slice(11, 16),
    value: minuteOfDay / (24 * 60),
    numberFormat: "hh:mm",
  };
}

function createCoordinateCell(degrees) {
  const text = degrees.toFixed(COORDINATE_DECIMAL_PLACES);
  return { text, value: Number(text), numberFormat: "0.00000" };
}

/**
 * Returns a function that gives the cells `date`, `time`, `latitude` and `longitude` of a photo,
 * and their text in `parts`. A stamp that is off is absent, so that no writer can reveal it.
 */
export function createStampFactory({ stampDate, stampTime, stampGps }, locale) {
  // Formatting a date is slow, and a report's photos span a day or two.
  const dateCells = {};

  return function createStamps(photo) {
    const clockDate = getClockDate(photo);
    const stamps = {};
    if (clockDate && stampDate) {
      const calendarDate = clockDate.toISOString().slice(0, 10);
      dateCells[calendarDate] ??= createDateCell(calendarDate, locale);
      stamps.date = dateCells[calendarDate];
    }
    if (clockDate && stampTime) stamps.time = createTimeCell(clockDate);
    if (stampGps && photo.latitude !== null && photo.longitude !== null) {
      stamps.latitude = createCoordinateCell(photo.latitude);
      stamps.longitude = createCoordinateCell(photo.longitude);
    }
    const parts = [
      [stamps.date?.text, stamps.time?.text].filter(Boolean).join(" "),
      stamps.latitude && `${stamps.latitude.text}, ${stamps.longitude.text}`,
    ];
    return { ...stamps, parts: parts.filter(Boolean) };
  };
}
