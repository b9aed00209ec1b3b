import { existsSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/stack/network';
import { TestStack } from '@/dev/stack/TestStack';
import { exportWebApp, serveWebApp } from '@/dev/stack/webExport';

import { publishToWorkers, type TestStackAddresses } from './testStack';

/** E2E_WEB_DIRECTORY names an export to reuse. One that does not exist yet is made and kept. */
async function prepareWebExport(runDirectory: string): Promise<string> {
  const directory = path.resolve(process.env.E2E_WEB_DIRECTORY ?? path.join(runDirectory, 'web'));
  if (!existsSync(path.join(directory, 'index.html'))) await exportWebApp(directory);
  return directory;
}

/** Starts a private stack and the app's web build. Returns the function that removes them. */
export default async function startTestEnvironment(): Promise<() => Promise<void>> {
  const stack = await TestStack.create();
  const startUp = [prepareWebExport(stack.options.runDirectory), stack.start()] as const;
  await Promise.allSettled(startUp);
  try {
    const [webDirectory] = await Promise.all(startUp);
    const webServer = await serveWebApp(webDirectory, stack.apiUrl);
    publishToWorkers('E2E_STACK', {
      apiUrl: stack.apiUrl,
      webUrl: `http://${LOOPBACK_HOST}:${webServer.port}`,
      mailDirectory: stack.mailDirectory,
      pushLogPath: stack.pushLogPath,
    } satisfies TestStackAddresses);
    return async () => {
      await webServer.stop();
      await stack.stop();
    };
  } catch (error) {
    await stack.stop();
    throw error;
  }
}
