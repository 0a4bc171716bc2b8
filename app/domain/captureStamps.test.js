import { getExifTimeStamp, getLocationStamp } from "./captureStamps";

const NOW = Date.parse("2027-01-11T02:14:00Z");
const COORDINATES = { latitude: 10.98, longitude: 106.65 };

describe("getLocationStamp", () => {
  test("uses a position that is five minutes old", () => {
    expect(getLocationStamp({ ...COORDINATES, timestamp: NOW - 300_000 }, NOW)).toEqual(
      COORDINATES,
    );
  });

  test.each([
    ["an older position", { ...COORDINATES, timestamp: NOW - 300_001 }],
    ["no position", null],
  ])("gives no coordinates for %s", (name, position) => {
    expect(getLocationStamp(position, NOW)).toEqual({ latitude: null, longitude: null });
  });
});

describe("getExifTimeStamp", () => {
  test.each([
    ["2027:01:11 09:14:00", "+07:00", 420],
    ["2027:01:10 22:44:00", "-03:30", -210],
  ])("reads %s at %s", (DateTimeOriginal, OffsetTimeOriginal, utcOffsetMinutes) => {
    expect(getExifTimeStamp({ DateTimeOriginal, OffsetTimeOriginal })).toEqual({
      takenAt: NOW,
      utcOffsetMinutes,
    });
  });

  test("reads a time without an offset in the phone's time zone", () => {
    const { takenAt } = getExifTimeStamp({ DateTimeOriginal: "2027:01:11 09:14:00" });
    expect(takenAt).toBe(new Date(2027, 0, 11, 9, 14).getTime());
  });

  test.each([
    null,
    {},
    { DateTimeOriginal: "0000:00:00 00:00:00" },
    { DateTime: "2027:01:11 09:14:00" },
  ])("gives no time for %j", (exif) => {
    expect(getExifTimeStamp(exif)).toEqual({ takenAt: null, utcOffsetMinutes: null });
  });
});
