import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST, MEDIA_PORT, METRO_PORT } from './serverAddresses';
import { PHOTO_DIRECTORY, PROJECT_DIRECTORY, startStaticServer } from './staticServer';

const METRO_ORIGIN = `http://${LOOPBACK_HOST}:${METRO_PORT}`;
const POLL_INTERVAL_MS = 250;

/** Metro prompts interactively when its port is in use, so the ports are checked first. */
async function isPortFree(port: number): Promise<boolean> {
  try {
    await (await startStaticServer([], port)).close();
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
}

function startMetro(): ChildProcess {
  const cliPath = require.resolve('react-native/cli.js');
  const options = ['--host', LOOPBACK_HOST, '--port', String(METRO_PORT), '--no-interactive'];
  return spawn(process.execPath, [cliPath, 'start', ...options], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function printUrlWhenReady(metro: ChildProcess): Promise<void> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`${METRO_ORIGIN}/status`).catch(() => null);
    if (response?.ok) {
      console.log(`\nGramwise preview: ${METRO_ORIGIN}/dev/index.html`);
      console.log('The first load builds the bundle, which takes a minute. Ctrl-C stops.\n');
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Resolves to the exit code once both servers have stopped. */
async function runServers(): Promise<number> {
  for (const port of [METRO_PORT, MEDIA_PORT]) {
    if (!(await isPortFree(port))) {
      console.error(`Port ${port} is in use. Stop the program on it, then run npm run dev again.`);
      return 1;
    }
  }

  const mediaServer = await startStaticServer([PHOTO_DIRECTORY], MEDIA_PORT);
  const metro = startMetro();
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill());
  await Promise.all([printUrlWhenReady(metro), once(metro, 'exit')]);
  await mediaServer.close();
  return metro.exitCode ?? 0;
}

void runServers().then(exitCode => process.exit(exitCode));
