import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { createOrganization } from '@/dev/api/builders';
import { signInLogin } from '@/dev/api/client';
import { readRecordedGame, SIDES } from '@/dev/recordedGames/format';
import { TestStack } from '@/dev/stack/TestStack';
import { resolveArgumentPath, runScript } from '@/scripts/runScript';

import { compareTeam, isMismatch, type Comparison } from './compareTeam';
import { deriveResults } from './deriveResults';

async function compareGame(apiUrl: string, login: string, filePath: string): Promise<Comparison[]> {
  const recording = await readRecordedGame(filePath);
  const operator = await signInLogin(apiUrl, login);
  const organization = await createOrganization(operator);
  const resultsBySource = await deriveResults(operator, organization.id, recording);
  return Object.entries(resultsBySource).flatMap(([source, results]) =>
    SIDES.flatMap((side) =>
      compareTeam(recording.expected[side], results[side]).map((comparison) => ({
        ...comparison,
        label: `${source}: ${side}.${comparison.label}`,
      })),
    ),
  );
}

/** Prints the game's outcome, and returns whether it matched. */
async function checkGame(apiUrl: string, login: string, filePath: string): Promise<boolean> {
  const fileName = path.basename(filePath);
  try {
    const comparisons = await compareGame(apiUrl, login, filePath);
    const mismatches = comparisons.filter(isMismatch);
    const outcome = mismatches.length === 0 ? 'ok  ' : 'FAIL';
    const matchCount = comparisons.length - mismatches.length;
    console.log(`${outcome} ${fileName}: ${matchCount} of ${comparisons.length} values match`);
    for (const { label, expected, actual } of mismatches) {
      console.log(`       ${label}: expected ${expected}, got ${actual}`);
    }
    return mismatches.length === 0;
  } catch (error) {
    console.log(`FAIL ${fileName}: ${error}`);
    return false;
  }
}

runScript(async () => {
  if (!process.argv[2]) throw new Error('Usage: npm run test:games -- DIRECTORY');
  const directory = resolveArgumentPath(process.argv[2]);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json')).sort();
  if (fileNames.length === 0) throw new Error(`${directory} has no .json file`);

  const stack = await TestStack.create();
  let passedCount = 0;
  try {
    await stack.start();
    for (const [index, fileName] of fileNames.entries()) {
      // Rate limits are per account, so each game has its own.
      const login = `operator-${index}`;
      if (await checkGame(stack.apiUrl, login, path.join(directory, fileName))) passedCount += 1;
    }
  } finally {
    await stack.stop();
  }
  console.log(`${passedCount} of ${fileNames.length} games match their official box scores`);
  if (passedCount < fileNames.length) process.exitCode = 1;
});
