import { createApiClient } from '@/services/apiClient';
import { createSessionStore } from '@/services/sessionStore';
import { createFakeApi, type FakeRoutes } from '@/test/support/fakeApi';
import { createTestServices, TEST_SESSION } from '@/test/support/testServices';

const UNAUTHORIZED = { status: 401, body: { errorCode: 'unauthorized', message: 'Sign in.' } };

function createSignedInClient(response: FakeRoutes[string]) {
  const { httpAdapter } = createFakeApi({ 'GET /teams': response });
  const store = createSessionStore();
  store.setState({ ...TEST_SESSION, status: 'signedIn' });
  return { api: createApiClient(createTestServices({ httpAdapter }), store), store };
}

test('a refusal carries the error code, field and message of the API', async () => {
  const body = { errorCode: 'invalid_input', field: 'name', message: 'Enter a name.' };
  const { api } = createSignedInClient({ status: 422, body });

  await expect(api.get('/teams')).rejects.toMatchObject({ kind: 'api', status: 422, ...body });
});

test('a request without a response is a network error', async () => {
  const { api } = createSignedInClient('networkError');

  await expect(api.get('/teams')).rejects.toMatchObject({ kind: 'network', status: null });
});

test('a captive portal page with status 200 is a foreign response', async () => {
  const { api } = createSignedInClient({ body: '<html>Accept the terms</html>' });

  await expect(api.get('/teams')).rejects.toMatchObject({ kind: 'foreign' });
});

test('an empty 204 response succeeds', async () => {
  const { api } = createSignedInClient({ status: 204, body: '' });

  await expect(api.get('/teams')).resolves.toMatchObject({ status: 204 });
});

test('a plain-text 413 says that the upload is too large', async () => {
  const { api } = createSignedInClient({ status: 413, body: 'Content Too Large' });

  await expect(api.get('/teams')).rejects.toThrow('too large');
});

test('a 401 from a proxy keeps the session', async () => {
  const { api, store } = createSignedInClient({ status: 401, body: 'Proxy login required' });

  await expect(api.get('/teams')).rejects.toThrow();

  expect(store.getState().status).toBe('signedIn');
});

test('a 401 for a replaced token keeps the new session', async () => {
  const { api, store } = createSignedInClient(() => {
    store.setState({ token: 'newer-token' });
    return UNAUTHORIZED;
  });

  await expect(api.get('/teams')).rejects.toThrow();

  expect(store.getState().status).toBe('signedIn');
});
