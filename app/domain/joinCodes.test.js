import { formatJoinCode, formatJoinQrText, parseJoinCode, parseJoinQrText } from "./joinCodes";

const JOIN_CODE = "K7M29QXD4T01";

test("a code is shown in blocks of four", () => {
  expect(formatJoinCode(JOIN_CODE)).toBe("K7M2-9QXD-4T01");
});

test.each([
  "K7M2-9QXD-4T01",
  " k7m2 9qxd 4t01\n",
  "K7M2–9QXD—4T01",
  "k7m29qxd4tol",
  "K7M2-9QXD-4TOI",
  "Ｋ７Ｍ２９ＱＸＤ４Ｔ０１",
  "Lotmark group K7M2-9QXD-4T01",
])("typed text %j gives the code", (text) => {
  expect(parseJoinCode(text)).toBe(JOIN_CODE);
});

test.each(["", "K7M2-9QXD", "K7M2-9QXD-4T011", "K7M2-9QXD-4T0U", "K7M2-9QXD-4T0Đ"])(
  "typed text %j is not a code",
  (text) => {
    expect(parseJoinCode(text)).toBeNull();
  },
);

test("a group's QR code gives its join code", () => {
  expect(parseJoinQrText(formatJoinQrText(JOIN_CODE))).toBe(JOIN_CODE);
});

test("a carton's 12-digit QR code is not taken for a join code", () => {
  expect(parseJoinQrText("036000291452")).toBeNull();
});
