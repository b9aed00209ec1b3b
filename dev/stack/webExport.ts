import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { listen, LOOPBACK_HOST, type RunningServer } from './network';
import { EXPO_PATH, ROOT_DIRECTORY } from './paths';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

/** Bundles the app's dev entry for the browser. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    EXPO_PATH,
    ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    { cwd: ROOT_DIRECTORY, env: EXPO_ENVIRONMENT },
  );
}

/** Serves an export on a free port. Every route gets `index.html`, which names `apiUrl`. */
export async function serveWebApp(directory: string, apiUrl: string): Promise<RunningServer> {
  const template = await readFile(path.join(directory, 'index.html'), 'utf8');
  const script = `<script>globalThis.TALLYHOOP_API_URL = ${JSON.stringify(apiUrl)};</script>`;
  const indexPage = template.replace('</head>', `${script}</head>`);
  const serveAsset = sirv(directory, { extensions: [], maxAge: 3600 });
  const server = createServer((request, response) =>
    serveAsset(request, response, () => {
      response.setHeader('Content-Type', 'text/html; charset=utf-8').end(indexPage);
    }),
  );
  return listen(server, LOOPBACK_HOST, 0);
}
