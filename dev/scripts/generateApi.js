// Writes server/openapi.json and app/api/schema.d.ts. With --check, fails if either is stale.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

// The application is created only for its routes, and never connects to this database.
const PLACEHOLDER_SETTINGS = { SECRET_KEY: "x".repeat(32), DATABASE_URL: "postgresql:///unused" };

async function generateFiles() {
  const { default: openapiTS, astToString, COMMENT_HEADER } = await import("openapi-typescript");
  const openApiText = execFileSync("poetry", ["run", "flask", "openapi", "print"], {
    cwd: path.join(ROOT_DIRECTORY, "server"),
    env: { ...process.env, ...PLACEHOLDER_SETTINGS },
    encoding: "utf8",
  });
  const document = JSON.parse(openApiText);
  return {
    "server/openapi.json": `${JSON.stringify(document, null, 2)}\n`,
    "app/api/schema.d.ts": COMMENT_HEADER + astToString(await openapiTS(document)),
  };
}

async function main() {
  const isCheck = process.argv.includes("--check");
  for (const [relativePath, expectedText] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!isCheck) {
      fs.writeFileSync(filePath, expectedText);
    } else if (fs.readFileSync(filePath, "utf8") !== expectedText) {
      console.error(`${relativePath} is stale: run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

main();
