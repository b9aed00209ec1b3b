import { hash, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getData, signInLogin } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { createGameScenario } from '@/dev/api/scenario';
import { uploadLogo } from '@/dev/demo/seedTeams';
import { simulatePlays } from '@/dev/demo/simulatePlays';
import { readMail } from '@/dev/stack/mailbox';
import { waitUntil } from '@/dev/stack/waitUntil';

import { createCluster, DATABASE_NAME, test, type Cluster } from './support/cluster';

/** Finalizes a game. Returns a function that hashes its logo, PDF and box score as an API serves them. */
async function createRecords({ stack }: Cluster) {
  const operator = await signInLogin(stack.apiUrl, randomUUID());
  const scenario = await createGameScenario(operator, { home: { coachEmails: [operator.email] } });
  const { logoUrl } = await uploadLogo(operator, scenario.home.id, 'hawks');
  await sendPlays(operator, scenario.game.id, simulatePlays(scenario));
  await finalizeGame(operator, scenario.game.id);
  const hasMail = async () => (await readMail(stack.mailDirectory, operator.email)).length > 0;
  await waitUntil('the sheet is mailed', hasMail);
  const params = { query: { teamId: scenario.home.id } };
  const { items: sheets } = await getData(operator.api.GET('/sheets', { params }));

  const paths = [logoUrl, `/sheets/${sheets[0]?.id}/pdf`, `/games/${scenario.game.id}/box`];
  const headers = { Authorization: `Bearer ${operator.session.token}` };
  return (apiUrl: string) =>
    Promise.all(
      paths.map(async (path) => {
        const response = await fetch(`${apiUrl}${path}`, { headers });
        expect(response.status, path).toBe(200);
        return hash('sha256', Buffer.from(await response.arrayBuffer()));
      }),
    );
}

test('a dump restores into an empty server with logos and PDFs intact', async ({
  cluster,
}, testInfo) => {
  const hashRecords = await createRecords(cluster);
  const dumpPath = testInfo.outputPath('tallyhoop.dump');
  const sourceUrl = cluster.postgres.getUrl(DATABASE_NAME);
  cluster.postgres.runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);

  const restored = await createCluster('restored');
  try {
    await restored.startStorage();
    const serverUrl = restored.postgres.getUrl('postgres');
    restored.postgres.runProgram('pg_restore', ['--create', `--dbname=${serverUrl}`, dumpPath]);
    await restored.stack.start();

    const restoredHashes = await hashRecords(restored.stack.apiUrl);
    expect(restoredHashes).toEqual(await hashRecords(cluster.stack.apiUrl));
  } finally {
    await restored.remove();
  }
});
