// Fails unless the export holds Hermes bytecode for both platforms, built from production code only.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
// Source paths are relative to the repository root.
const ENTRY_SOURCE = '/frontend/index.js';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|frontend\/test)\/|\/node_modules\/(visitseal-dev|react-native-web)\/|\.test\.js$/;

function listBundleProblems(bundlePath) {
  const magicHex = readFileSync(bundlePath).toString('hex', 0, HERMES_MAGIC_HEX.length / 2);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (magicHex !== HERMES_MAGIC_HEX) {
    problems.push('is not Hermes bytecode');
  }
  // Otherwise a change in how Metro writes paths would let every source pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(`does not list ${ENTRY_SOURCE} in its source map`);
  }
  return problems;
}

const exportDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json')));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  for (const problem of listBundleProblems(bundlePath)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}

if (!process.env.EXPO_PUBLIC_API_URL) {
  console.warn(
    'EXPO_PUBLIC_API_URL is unset. Unless frontend/.env sets it, the app stops at launch.',
  );
}
