import openApi from "../../server/openapi.json";
import {
  CODE_LENGTH,
  EMAIL_PATTERN,
  getCodeError,
  getEmailError,
  getNewPasswordError,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "./credentials";

const t = (key) => key.split(".").at(-1);

test("the rules equal the server's", () => {
  expect(openApi.components.schemas.CodeConfirmation.properties).toMatchObject({
    email: { pattern: EMAIL_PATTERN.source, maxLength: MAX_EMAIL_LENGTH },
    password: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
    code: { pattern: `^[0-9]{${CODE_LENGTH}}$` },
  });
});

test.each([
  [" Lan.Nguyen+qc@Example.com.vn ", null],
  ["  ", "emailRequired"],
  ["lan@example", "emailInvalid"],
  ["lan nguyen@example.com", "emailInvalid"],
  ["nguyễn@example.com", "emailInvalid"],
])("the address %j gives %s", (text, expectedError) => {
  expect(getEmailError(t, text)).toBe(expectedError);
});

test.each([
  ["12345678", null],
  ["1234567", "passwordTooShort"],
  ["😀😀😀😀", "passwordTooShort"],
  ["x".repeat(129), "tooLong"],
])("the new password %j gives %s", (password, expectedError) => {
  expect(getNewPasswordError(t, password)).toBe(expectedError);
});

test.each([
  [" 012 345\n", null],
  ["012-345", null],
  ["01234", "codeInvalid"],
  ["01234a", "codeInvalid"],
])("the code %j gives %s", (text, expectedError) => {
  expect(getCodeError(t, text)).toBe(expectedError);
});
