import { useQuery } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { SignInGate } from '@/components/SignIn/SignInGate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useApiClient } from '@/contexts/ApiClientContext';
import { useBeforeSignOut, useSession } from '@/contexts/SessionContext';
import { renderWithProviders } from '@/test/support/render';
import { createMemoryTokenStore, TEST_SESSION } from '@/test/support/testServices';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNAUTHORIZED = { status: 401, body: { errorCode: 'unauthorized', message: 'Sign in.' } };

function FollowButton({ onFollow }: { onFollow: () => void }) {
  const { requireSignIn } = useSession();
  return <Button label="Follow" onPress={() => requireSignIn(onFollow)} />;
}

function PrivateNote() {
  const api = useApiClient();
  const { signOut } = useSession();
  const { data } = useQuery({ queryKey: ['note'], queryFn: () => api.get('/note') });
  useBeforeSignOut(() => api.delete('/device'));
  return (
    <>
      <AppText>{data?.data.text ?? 'No note'}</AppText>
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

const gatedNote = (
  <SignInGate icon="star" title="Members only" message="Sign in to read it.">
    <PrivateNote />
  </SignInGate>
);

function createTokenStoreExpiringIn(durationMs: number) {
  const expiresAt = new Date(Date.now() + durationMs).toISOString();
  return createMemoryTokenStore({ ...TEST_SESSION, expiresAt });
}

test('requireSignIn runs its callback after the user signs in', async () => {
  const onFollow = jest.fn();
  const { user } = await renderWithProviders(<FollowButton onFollow={onFollow} />);

  await user.press(screen.getByRole('button', { name: 'Follow' }));
  expect(onFollow).not.toHaveBeenCalled();
  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(onFollow).toHaveBeenCalledTimes(1));
});

test('a refused sign-in shows a retry message and stays anonymous', async () => {
  const onFollow = jest.fn();
  const { user } = await renderWithProviders(<FollowButton onFollow={onFollow} />, {
    services: { authorize: () => Promise.reject(new Error('access_denied')) },
  });

  await user.press(screen.getByRole('button', { name: 'Follow' }));
  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
  expect(onFollow).not.toHaveBeenCalled();
});

test('a cold start without a connection stays signed in', async () => {
  await renderWithProviders(gatedNote, {
    routes: { 'GET /note': 'networkError', 'POST /auth/renew': 'networkError' },
    services: { tokenStore: createTokenStoreExpiringIn(DAY_MS) },
  });

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a token older than a day is renewed and stored', async () => {
  const tokenStore = createTokenStoreExpiringIn(10 * DAY_MS);
  await renderWithProviders(gatedNote, {
    routes: { 'POST /auth/renew': { body: { ...TEST_SESSION, token: 'renewed-token' } } },
    services: { tokenStore },
  });

  await waitFor(async () => expect(await tokenStore.read()).toContain('renewed-token'));
});

test('a 401 response asks the user to sign in again', async () => {
  await renderWithProviders(gatedNote, { isSignedIn: true, routes: { 'GET /note': UNAUTHORIZED } });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

test('sign-out tasks run with the token', async () => {
  const { user, requests } = await renderWithProviders(gatedNote, { isSignedIn: true });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await screen.findByText('Members only');
  expect(requests).toContainEqual(
    expect.objectContaining({ route: 'DELETE /device', authorization: 'Bearer test-token' }),
  );
});

test('data cached before sign-out is not shown after the next sign-in', async () => {
  const { user, routes } = await renderWithProviders(gatedNote, {
    isSignedIn: true,
    routes: { 'GET /note': { body: { text: 'Private note' } } },
  });
  await screen.findByText('Private note');
  routes['GET /note'] = 'networkError';

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(await screen.findByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('No note')).toBeOnTheScreen();
});
