// Checks what `npm run build:phones` wrote: each bundle's size, and that no stand-in or sample data got in.
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const OUTPUT = join(__dirname, '../dist/phones');
const MAX_BYTES = 7_000_000;
const DEV_ONLY = /^\/(dev|test|e2e|bench|__tests__)\//;

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

function fail(message) {
  console.error(`  ${message}`);
  process.exitCode = 1;
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { size } = statSync(join(OUTPUT, bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${megabytes(size)} of ${bundle.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript'}`);

  if (size > MAX_BYTES) {
    fail(`The limit is ${megabytes(MAX_BYTES)}.`);
  }
  if (!sources.includes('/App.tsx')) {
    fail('The source map does not list /App.tsx, so its paths cannot be checked.');
  }
  sources.filter((source) => DEV_ONLY.test(source)).forEach((source) => fail(`${source} must not reach a phone.`));
}
