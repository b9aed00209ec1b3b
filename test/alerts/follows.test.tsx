import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { AlertSettingsScreen } from '@/components/Alerts/AlertSettingsScreen';
import { FollowButton } from '@/components/Following/FollowButton';
import { FollowingScreen } from '@/components/Following/FollowingScreen';
import { createFakePushGateway } from '@/dev/standIns/fakePushGateway';
import type { Follow } from '@/services/api/follows';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { renderWithProviders } from '@/test/support/render';
import { buildScorerGame } from '@/test/support/scorerGame';

const GAME = buildScorerGame();
const TEAM = GAME.homeTeam;
const FOLLOW_PATH = `/me/follows/team/${TEAM.id}`;
const ALL_ON = { tipoff: true, close: true, final: true, buzzer: true };

const followButton = <FollowButton target={{ type: 'team', id: TEAM.id }} variant="labelled" />;

/** Routes that keep one follow of TEAM, as the server would. */
function createFollowRoutes({ isFollowing }: { isFollowing: boolean }): FakeRoutes {
  const follow: Follow = {
    targetType: 'team',
    targetId: TEAM.id,
    alerts: { ...ALL_ON },
    team: TEAM,
    game: null,
    event: null,
  };
  let items = isFollowing ? [follow] : [];

  function saveItems(newItems: Follow[]) {
    items = newItems;
    return { status: 204 };
  }

  return {
    'GET /me/follows': () => ({ body: { items, nextOffset: null } }),
    'GET /me/followed-games': () => ({
      body: { live: [], upcoming: items.length > 0 ? [GAME] : [], finals: [] },
    }),
    'GET /me/alert-settings': { body: ALL_ON },
    'POST /me/push-tokens': { status: 204 },
    [`PUT ${FOLLOW_PATH}`]: () => saveItems([follow]),
    [`DELETE ${FOLLOW_PATH}`]: () => saveItems([]),
    [`PATCH ${FOLLOW_PATH}`]: ({ body }) =>
      saveItems([{ ...follow, alerts: Object.assign({}, ALL_ON, body) }]),
  };
}

describe('FollowButton', () => {
  test('an anonymous user signs in and the follow is applied', async () => {
    const routes = createFollowRoutes({ isFollowing: false });
    const { user } = await renderWithProviders(followButton, { routes });

    await user.press(screen.getByRole('button', { name: 'Follow' }));
    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('Following this team')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
  });

  test('signing in to follow keeps a follow that the account already has', async () => {
    const routes = createFollowRoutes({ isFollowing: true });
    const { user, requests } = await renderWithProviders(followButton, { routes });

    await user.press(screen.getByRole('button', { name: 'Follow' }));
    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    await screen.findByText('Following this team');
    expect(requests.map(({ route }) => route)).not.toContain(`DELETE ${FOLLOW_PATH}`);
  });

  test('a failed follow is reverted and explained', async () => {
    const routes = createFollowRoutes({ isFollowing: false });
    routes[`PUT ${FOLLOW_PATH}`] = 'networkError';
    const { user } = await renderWithProviders(followButton, { routes, isSignedIn: true });

    await user.press(screen.getByRole('button', { name: 'Follow' }));

    expect(await screen.findByText(/reach Tallyhoop/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  test('denied notifications are explained and the follow stays', async () => {
    const { user } = await renderWithProviders(followButton, {
      routes: createFollowRoutes({ isFollowing: false }),
      isSignedIn: true,
      services: { pushGateway: createFakePushGateway('denied') },
    });

    await user.press(screen.getByRole('button', { name: 'Follow' }));

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
  });
});

describe('Following', () => {
  test('a team in the rail opens its page', async () => {
    const { user, getPathname } = await renderWithProviders(<FollowingScreen />, {
      routes: createFollowRoutes({ isFollowing: true }),
      isSignedIn: true,
    });

    await user.press(await screen.findByRole('button', { name: `${TEAM.name}, team` }));

    expect(getPathname()).toBe(`/t/${TEAM.id}`);
  });

  test('a user without follows is told how to add one', async () => {
    const routes = createFollowRoutes({ isFollowing: false });
    await renderWithProviders(<FollowingScreen />, { routes, isSignedIn: true });

    expect(await screen.findByText('Nothing followed yet')).toBeOnTheScreen();
  });
});

describe('Alert settings', () => {
  function renderAlertSettings(routes: FakeRoutes = {}) {
    return renderWithProviders(<AlertSettingsScreen />, {
      routes: { ...createFollowRoutes({ isFollowing: true }), ...routes },
      isSignedIn: true,
    });
  }

  test('a toggle that fails to save returns to its saved value', async () => {
    const { user } = await renderAlertSettings({ 'PATCH /me/alert-settings': 'networkError' });

    await user.press(await screen.findByRole('switch', { name: 'Tip-off' }));

    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Tip-off' })).toBeChecked();
  });

  test('a toggle shows its new value while it is being saved', async () => {
    const { user } = await renderAlertSettings({
      'PATCH /me/alert-settings': () => new Promise(() => {}),
    });

    await user.press(await screen.findByRole('switch', { name: 'Tip-off' }));

    expect(
      await screen.findByRole('switch', { name: 'Tip-off', checked: false }),
    ).toBeOnTheScreen();
  });

  test('one follow can have its own toggles', async () => {
    const { user } = await renderAlertSettings();

    await user.press(await screen.findByText(TEAM.name));
    const [, followSwitch] = screen.getAllByRole('switch', { name: 'Close finish' });
    await user.press(followSwitch);

    expect(await screen.findByText(/Tip-off, Final, Buzzer final/)).toBeOnTheScreen();
  });

  test('unfollowing removes the row', async () => {
    const { user } = await renderAlertSettings();

    await user.press(await screen.findByText(TEAM.name));
    await user.press(screen.getByRole('button', { name: 'Unfollow' }));

    expect(await screen.findByText(/Follow a team, game or event/)).toBeOnTheScreen();
  });

  test('toggles are disabled offline', async () => {
    await renderAlertSettings();
    await screen.findByText(TEAM.name);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('switch', { name: 'Final' })).toBeDisabled();
  });
});
