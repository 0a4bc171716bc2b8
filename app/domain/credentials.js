// credentials.test.js compares these rules with the server's, through server/openapi.json.
export const EMAIL_PATTERN = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

/** Drops the spaces and dashes of a code that was typed in groups or pasted. */
export function normalizeCode(text) {
  return text.replace(/[\s-]/g, "");
}

export function getEmailError(t, text) {
  const email = normalizeEmail(text);
  if (!email) return t("account.validation.emailRequired");
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? null : t("account.validation.emailInvalid");
}

export function getPasswordError(t, password) {
  if (!password) return t("account.validation.passwordRequired");
  const isTooLong = [...password].length > MAX_PASSWORD_LENGTH;
  return isTooLong ? t("common.tooLong", { limit: MAX_PASSWORD_LENGTH }) : null;
}

export function getNewPasswordError(t, password) {
  if ([...password].length >= MIN_PASSWORD_LENGTH) return getPasswordError(t, password);
  return t("account.validation.passwordTooShort", { length: MIN_PASSWORD_LENGTH });
}

export function getCodeError(t, text) {
  const code = normalizeCode(text);
  const isValid = code.length === CODE_LENGTH && /^\d+$/.test(code);
  return isValid ? null : t("account.validation.codeInvalid", { length: CODE_LENGTH });
}
