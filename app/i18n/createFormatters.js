import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { vi } from "date-fns/locale/vi";
import { parseISO } from "date-fns/parseISO";

const FORMATS = {
  en: { dateLocale: enGB, numberLocale: "en-US", date: "d MMM yyyy", shortDate: "d MMM" },
  vi: { dateLocale: vi, numberLocale: "vi-VN", date: "dd/MM/yyyy", shortDate: "dd/MM" },
};

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns `date` as YYYY-MM-DD in the phone's time zone. */
export function formatCalendarDate(date) {
  return format(date, "yyyy-MM-dd");
}

/** Returns the Date for a YYYY-MM-DD string, epoch milliseconds or a Date. */
export function parseDate(value) {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

/** Returns a Date whose local fields show the clock at `utcOffsetMinutes` at `timestamp`. */
export function getWallClockDate(timestamp, utcOffsetMinutes) {
  const shifted = new Date(timestamp + utcOffsetMinutes * MILLISECONDS_PER_MINUTE);
  return parseISO(shifted.toISOString().slice(0, -1));
}

/** Returns date and number formatters for `language`. Dates are any value that parseDate takes. */
export function createFormatters(language) {
  const formats = FORMATS[language];
  const numberFormat = new Intl.NumberFormat(formats.numberLocale, { maximumFractionDigits: 6 });
  const formatWithPattern = (value, pattern) =>
    format(parseDate(value), pattern, { locale: formats.dateLocale });

  function formatByteSize(byteCount) {
    if (byteCount < 1e6) return `${Math.max(1, Math.round(byteCount / 1e3))} KB`;
    const [size, unit] = byteCount < 1e9 ? [byteCount / 1e6, "MB"] : [byteCount / 1e9, "GB"];
    return `${numberFormat.format(Number(size.toFixed(size < 10 ? 1 : 0)))} ${unit}`;
  }

  return {
    formatDate: (value) => formatWithPattern(value, formats.date),
    formatShortDate: (value) => formatWithPattern(value, formats.shortDate),
    formatTime: (value) => formatWithPattern(value, "HH:mm"),
    formatDateTime: (value) => formatWithPattern(value, `${formats.date}, HH:mm`),
    formatNumber: (number) => numberFormat.format(number),
    formatByteSize,
  };
}

/** Returns `durationMs` as m:ss. */
export function formatDuration(durationMs) {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
