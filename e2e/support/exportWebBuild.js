import { execFileSync } from 'node:child_process';

import { DEV_DIRECTORY } from '../../dev/stack/paths';

/** Playwright's global setup. REUSE_EXPORT=1 keeps the last export when only tests have changed. */
export default function exportWebBuild() {
  if (process.env.REUSE_EXPORT) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
