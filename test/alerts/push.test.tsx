import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AlertsScreen } from '@/components/Alerts/AlertsScreen';
import { PushPermissionNotice } from '@/components/Alerts/PushPermissionNotice';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/contexts/SessionContext';
import { createFakePushGateway } from '@/dev/standIns/fakePushGateway';
import { usePushNotifications } from '@/hooks/Alerts/usePushNotifications';
import type { PushGateway } from '@/services/pushGateway';
import { renderApp, renderWithProviders } from '@/test/support/render';
import type { Schema } from '@/types/api';

const GAME_ID = '7f1b6f0e-5a55-4a3c-9d53-0c1f3f1d2b10';

function PushHarness() {
  const { signOut } = useSession();
  usePushNotifications();
  return (
    <>
      <PushPermissionNotice />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

async function renderPush(pushGateway: PushGateway) {
  const view = await renderWithProviders(<PushHarness />, {
    isSignedIn: true,
    routes: { 'POST /me/push-tokens': { status: 204 } },
    services: { pushGateway },
  });
  const getBody = (route: string) => view.requests.find((request) => request.route === route)?.body;
  return { ...view, getBody };
}

test('start-up does not prompt for permission', async () => {
  const gateway = createFakePushGateway();
  await renderPush(gateway);

  await screen.findByRole('button', { name: 'Turn on' });

  expect(await gateway.getPermission()).toBe('undetermined');
});

test('granting permission registers the device', async () => {
  const gateway = createFakePushGateway();
  const token = await gateway.register();
  const { user, getBody } = await renderPush(gateway);

  await user.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(getBody('POST /me/push-tokens')).toEqual({ token }));
});

test('a denial offers the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { user } = await renderPush(createFakePushGateway('denied'));

  await user.press(await screen.findByRole('button', { name: 'Turn on' }));
  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('a build that cannot get a token says so', async () => {
  const gateway = createFakePushGateway();
  await gateway.requestPermission();

  await renderPush({ ...gateway, register: () => Promise.reject(new Error('no sender id')) });

  expect(await screen.findByText(/can’t get notifications/)).toBeOnTheScreen();
});

test('sign-out removes the token', async () => {
  const gateway = createFakePushGateway();
  await gateway.requestPermission();
  const token = await gateway.register();
  const { user, getBody } = await renderPush(gateway);
  await waitFor(() => expect(getBody('POST /me/push-tokens')).toBeDefined());

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(getBody('POST /me/push-tokens/remove')).toEqual({ token }));
});

test('a tapped notification opens its game', async () => {
  const gateway = createFakePushGateway();
  const { getPathname } = await renderPush(gateway);

  act(() => gateway.tapNotification({ gameId: GAME_ID }));

  expect(getPathname()).toBe(`/g/${GAME_ID}`);
});

test('a notification without a game id opens nothing', async () => {
  const gateway = createFakePushGateway();
  const { getPathname } = await renderPush(gateway);

  act(() => gateway.tapNotification({ gameId: '../account' }));

  expect(getPathname()).toBe('/');
});

test('the notification that launched the app opens its game', async () => {
  const pushGateway: PushGateway = {
    ...createFakePushGateway(),
    subscribeToTaps(listener) {
      listener({ gameId: GAME_ID });
      return () => {};
    },
  };

  const { getPathname } = await renderApp('/', { services: { pushGateway } });

  await waitFor(() => expect(getPathname()).toBe(`/g/${GAME_ID}`));
});

test('opening the alert list marks its alerts as read', async () => {
  const alert: Schema<'Alert'> = {
    id: 7,
    gameId: GAME_ID,
    kind: 'final',
    isBuzzer: false,
    title: 'Final',
    body: 'Storm 52, Hawks 54.',
    createdAt: '2027-01-09T18:00:00Z',
    isRead: false,
    pushStatus: 'sent',
  };

  const { requests } = await renderWithProviders(<AlertsScreen />, {
    isSignedIn: true,
    routes: { 'GET /me/alerts': { body: { items: [alert], nextOffset: null } } },
  });

  const request = { route: 'POST /me/alerts/read', body: { latestAlertId: 7 } };
  await waitFor(() => expect(requests).toContainEqual(expect.objectContaining(request)));
});
