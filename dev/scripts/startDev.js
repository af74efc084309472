import { seedDemoAccounts } from '../demo/seedDemoAccounts';
import { DEFAULT_API_PORT, getDevToolsPort } from '../ports';
import { startProcess } from '../stack/childProcess';
import { getDatabaseUrl } from '../stack/database';
import { DEV_DIRECTORY, LOCAL_STATE_DIRECTORY } from '../stack/paths';
import { startStack } from '../stack/startStack';

function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

function printMessage({ email, subject, code }) {
  console.log(code ? `Sign-in code for ${email}: ${code}` : `Email to ${email}: ${subject}`);
}

function startExpo(apiPort) {
  return startProcess([process.execPath, require.resolve('expo/bin/cli'), 'start'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
}

async function runDevEnvironment({ withExpo }) {
  const apiPort = Number(process.env.API_PORT ?? DEFAULT_API_PORT);
  const stopSignal = waitForStopSignal();
  let isSeeding = true;

  const stack = await startStack({
    databaseUrl: getDatabaseUrl(),
    stateDirectory: LOCAL_STATE_DIRECTORY,
    apiPort,
    // A phone on the same network connects to the API.
    apiHost: '0.0.0.0',
    devToolsPort: getDevToolsPort(apiPort),
    settings: process.env.PUBLIC_BASE_URL && { PUBLIC_BASE_URL: process.env.PUBLIC_BASE_URL },
    onMessage(message) {
      if (!isSeeding) printMessage(message);
    },
  });

  try {
    const demoEmails = await seedDemoAccounts(stack);
    stack.mailSink.clearMessages();
    isSeeding = false;
    console.log(`API: ${stack.apiUrl}\nDemo accounts: ${demoEmails.join(', ')}`);

    if (withExpo) {
      // Expo takes over the terminal, so Ctrl+C ends only Expo and the rest follows it.
      const expo = startExpo(apiPort);
      await Promise.race([expo.exited, stopSignal]);
      await expo.stop();
    } else {
      await stopSignal;
    }
  } finally {
    await stack.stop();
  }
}

runDevEnvironment({ withExpo: !process.argv.includes('--server-only') }).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
