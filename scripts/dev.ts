import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { hasDemoData, seedDemoData } from '@/dev/demo/seedDemoData';
import { TEST_LOGINS } from '@/dev/identityProvider/logins';
import { DEVELOPMENT_PORTS } from '@/dev/stack/developmentPorts';
import { findLanHost, LOOPBACK_HOST } from '@/dev/stack/network';
import { EXPO_PATH, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '@/dev/stack/paths';
import { Stack } from '@/dev/stack/Stack';
import { EXPO_ENVIRONMENT } from '@/dev/stack/webExport';

import { runScript } from './runScript';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const publicHost = process.env.DEV_HOST ?? findLanHost();
const stopController = new AbortController();
let isLogShown = false;

const stack = new Stack({
  ports: DEVELOPMENT_PORTS,
  bindHost: publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
  publicHost,
  runDirectory: path.join(OUTPUT_DIRECTORY, 'dev'),
  redisKeyPrefix: 'tallyhoop-development',
  onLine(name, line) {
    if (isLogShown && !/status_code=[23]/.test(line)) console.log(`[${name}] ${line}`);
  },
});

async function startServer(shouldReset: boolean): Promise<void> {
  if (shouldReset) {
    await stack.assertPortsFree();
    await stack.removeStorage();
  }
  await stack.start();
  if (!(await hasDemoData(stack.apiUrl))) {
    console.log('Adding the demo data...');
    await seedDemoData(stack.apiUrl).catch((error: Error) => {
      throw new Error(`${error.message}\nThe demo data is incomplete. Run: npm run dev -- --reset`);
    });
  }
  stack.worker.assertRunning();
  isLogShown = true;
  console.log(`
Tallyhoop's server is ready. Ctrl-C stops everything.
  API          ${stack.apiUrl} (from a phone: ${stack.publicUrl})
  Test logins  ${TEST_LOGINS.map(({ login }) => login).join(', ')}
  Caught mail  ${path.relative(ROOT_DIRECTORY, stack.mailDirectory)}
`);
}

/** Expo reads the terminal's keys, Ctrl-C included, so its exit stops everything else. */
function startExpo(): void {
  const expo = spawn(EXPO_PATH, ['start', 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
    stdio: 'inherit',
  });
  stopController.signal.addEventListener('abort', () => expo.kill());
  expo.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    stopController.abort();
  });
}

runScript(async () => {
  const { values } = parseArgs({
    options: { 'server-only': { type: 'boolean' }, reset: { type: 'boolean', default: false } },
  });
  const stopRequest = once(stopController.signal, 'abort');
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopController.abort());

  try {
    await startServer(values.reset);
    if (!values['server-only'] && !stopController.signal.aborted) startExpo();
    await stopRequest;
  } finally {
    isLogShown = false;
    await stack.stop();
  }
});
