import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { startProcess } from './childProcess';
import { createDatabaseIfMissing, runSql } from './database';
import { startDevToolsService } from './devToolsService';
import { startMailSink } from './mailSink';
import { BACKEND_DIRECTORY } from './paths';
import { createServerSettings } from './serverSettings';
import { waitUntil } from './waitUntil';

const execFileAsync = promisify(execFile);

/**
 * Migrates the database and starts the API, Celery, the mail sink and the dev tools service.
 *
 * @param {object} options
 * @param {string} options.stateDirectory Holds the secrets, uploaded files and Celery's schedule.
 * @param {string} [options.apiFactory] The function that builds the API, as `module:name`.
 * @param {string[]} [options.apiArguments] Further uvicorn arguments, such as `--workers`.
 * @param {object} [options.settings] Environment variables that override the server's settings.
 * @param {'inherit' | number} [options.output] Where the API and Celery write their logs.
 */
export async function startStack({
  databaseUrl,
  stateDirectory,
  apiPort,
  apiHost = '127.0.0.1',
  apiFactory = 'dev.app:create_dev_app',
  apiArguments = [],
  devToolsPort = 0,
  withCelery = true,
  settings,
  output = 'inherit',
  onMessage = () => {},
}) {
  await createDatabaseIfMissing(databaseUrl);

  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const mailSink = await startMailSink(onMessage);
  const serverSettings = {
    ...createServerSettings({ databaseUrl, stateDirectory, apiUrl, smtpPort: mailSink.port }),
    ...settings,
  };
  const commandOptions = { cwd: BACKEND_DIRECTORY, env: { ...process.env, ...serverSettings } };
  const running = { mailSink };

  function startPython(command) {
    const stdio = ['ignore', output, output];
    return startProcess(['uv', 'run', ...command], { ...commandOptions, stdio });
  }

  /** Runs the server's `visitseal` command and returns what it printed. */
  async function runCli(...cliArguments) {
    return (await execFileAsync('uv', ['run', 'visitseal', ...cliArguments], commandOptions))
      .stdout;
  }

  async function startApi() {
    const addressArguments = ['--host', apiHost, '--port', String(apiPort)];
    running.api = startPython([
      ...['uvicorn', '--factory', apiFactory, '--no-access-log'],
      ...addressArguments,
      ...apiArguments,
    ]);
    await waitUntil(`${apiUrl} is ready`, async () => {
      if (!running.api.isRunning()) throw new Error(`The API exited on port ${apiPort}.`);
      return fetch(`${apiUrl}/health/ready`).then(
        (response) => response.ok,
        () => false,
      );
    });
  }

  function startCelery() {
    running.celery = startPython([
      ...['celery', '--quiet', '--app', 'visitseal.worker', 'worker', '--pool', 'threads'],
      ...['--beat', '--schedule', path.join(stateDirectory, 'celery-schedule')],
    ]);
  }

  async function stop() {
    await Promise.all(Object.values(running).map((service) => service.stop()));
  }

  try {
    running.devTools = await startDevToolsService({ port: devToolsPort, mailSink });
    await runCli('migrate');
    if (withCelery) startCelery();
    await startApi();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrl,
    devToolsUrl: running.devTools.url,
    databaseUrl,
    settings: serverSettings,
    mailSink,
    runSql: (statement, parameters) => runSql(databaseUrl, statement, parameters),
    runCli,
    startApi,
    stopApi: () => running.api.stop(),
    startCelery,
    stopCelery: () => running.celery.stop(),
    stop,
  };
}
