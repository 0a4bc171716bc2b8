const englishTexts = require("./assets/locales/en.json");

/** A release talks to the server at LOTMARK_API_URL. A development build does not need it. */
function getApiBaseUrl() {
  const url = process.env.LOTMARK_API_URL;
  if (!url && process.env.NODE_ENV !== "production") return undefined;
  if (!url?.startsWith("https://")) {
    throw new Error(
      `LOTMARK_API_URL must be the server's https:// address, but it is "${url ?? ""}"`,
    );
  }
  return url.replace(/\/+$/, "");
}

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...englishTexts.ios } },
  extra: { apiBaseUrl: getApiBaseUrl() },
});
