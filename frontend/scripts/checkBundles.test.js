import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_BYTES = Buffer.from('c61fbc03c103191f', 'hex');
const PRODUCTION_SOURCES = ['/frontend/index.js', '/node_modules/expo/src/dev/logger.ts'];

function checkExport({ bytes = HERMES_BYTES, sources = PRODUCTION_SOURCES }) {
  const directory = mkdtempSync(path.join(tmpdir(), 'visitseal-export-'));
  const fileMetadata = { ios: { bundle: 'index.hbc' }, android: { bundle: 'index.hbc' } };
  writeFileSync(path.join(directory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  writeFileSync(path.join(directory, 'index.hbc'), bytes);
  writeFileSync(path.join(directory, 'index.hbc.map'), JSON.stringify({ sources }));
  const scriptPath = require.resolve('./checkBundles');
  const result = spawnSync(process.execPath, [scriptPath, directory], { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return result;
}

it('accepts Hermes bundles of production code', () => {
  expect(checkExport({}).status).toBe(0);
});

it.each([
  ['contains /dev/fakes/billing.js', { sources: [...PRODUCTION_SOURCES, '/dev/fakes/billing.js'] }],
  ['is not Hermes bytecode', { bytes: 'var bundle = 1;' }],
  ['does not list /frontend/index.js', { sources: ['index.js'] }],
])('rejects a bundle that %s', (problem, bundle) => {
  expect(checkExport(bundle)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(problem),
  });
});
