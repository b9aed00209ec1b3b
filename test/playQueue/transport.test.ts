import { createApiClient } from '@/services/apiClient';
import { createTransport } from '@/services/playQueue/transport';
import { createSessionStore } from '@/services/sessionStore';
import { createFakeApi } from '@/test/support/fakeApi';
import { createTestServices, TEST_SESSION, TEST_USER } from '@/test/support/testServices';

function createSignedInTransport(queueUserId: string) {
  const { httpAdapter, requests } = createFakeApi({ 'POST /games/game-1/plays': { body: {} } });
  const sessionStore = createSessionStore();
  sessionStore.setState({ ...TEST_SESSION, status: 'signedIn' });
  const api = createApiClient(createTestServices({ httpAdapter }), sessionStore);
  const transport = createTransport(api, sessionStore, queueUserId);
  const uploadBatch = () =>
    transport.uploadBatch('game-1', { plays: [], rosterChanges: [], isResend: false });
  return { uploadBatch, sessionStore, requests };
}

test('a queue sends nothing while another user is signed in', async () => {
  const { uploadBatch, requests } = createSignedInTransport('another-user');

  await expect(uploadBatch()).rejects.toMatchObject({ status: 401 });
  expect(requests).toEqual([]);
});

test('an upload keeps its user’s token when the session changes as it starts', async () => {
  const { uploadBatch, sessionStore, requests } = createSignedInTransport(TEST_USER.id);

  const upload = uploadBatch();
  sessionStore.setState({ token: 'token-of-next-user' });
  await upload;

  expect(requests[0]?.authorization).toBe(`Bearer ${TEST_SESSION.token}`);
});
