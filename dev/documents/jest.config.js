const { projects, testTimeout } = require("../../jest.config");

/** `npm run test:documents`: checks that need LibreOffice and Poppler, which `npm test` does not. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  rootDir: "../..",
  testMatch: ["<rootDir>/dev/documents/*.check.js"],
  testTimeout,
};
