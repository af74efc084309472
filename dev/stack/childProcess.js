import { spawn } from 'node:child_process';

/** Starts a long-running program. `exited` resolves when it has ended, for whatever reason. */
export function startProcess([command, ...commandArguments], spawnOptions) {
  const child = spawn(command, commandArguments, spawnOptions);
  const exited = new Promise((resolve) => child.once('close', resolve));
  const handle = {
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop() {
      child.kill('SIGTERM');
      await exited;
      process.off('exit', handle.stop);
    },
  };
  process.once('exit', handle.stop);
  return handle;
}
