import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_PATH, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '@/dev/stack/paths';
import { EXPO_ENVIRONMENT } from '@/dev/stack/webExport';

import { runScript } from './runScript';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native-export');
const PLATFORMS = ['ios', 'android'] as const;
const PRODUCT_ENTRY = '/Root.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function exportNativeBundles(): void {
  const args = ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync(EXPO_PATH, args, {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports the production bundles, and fails if one holds development or test code. */
runScript(async () => {
  exportNativeBundles();
  const { fileMetadata } = readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    if (!sources.includes(PRODUCT_ENTRY)) {
      throw new Error(`The ${platform} source map does not list ${PRODUCT_ENTRY}`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
  }
});
