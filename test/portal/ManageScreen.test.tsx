import { act, screen } from '@testing-library/react-native';

import { ManageScreen } from '@/components/Portal/ManageScreen';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { renderWithProviders } from '@/test/support/render';

import { buildOperatorRoutes, buildPage, buildTeam } from './records';

const ASSIGNED_GAMES_REFRESH_MS = 5 * 60 * 1000;

function renderPortal(routes: FakeRoutes) {
  return renderWithProviders(<ManageScreen />, { isSignedIn: true, routes });
}

test('a signed-out user is offered sign-in', async () => {
  await renderWithProviders(<ManageScreen />);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a user without a club or games is offered to create one', async () => {
  await renderPortal({
    'GET /manage/organizations': buildPage([]),
    'GET /me/games': buildPage([]),
  });

  expect(await screen.findByRole('button', { name: 'Create a club or school' })).toBeOnTheScreen();
});

test('a scorer reaches the console although the organizations fail to load', async () => {
  const { user, getPathname } = await renderPortal({
    ...new FakeScoringServer().routes,
    'GET /manage/organizations': 'networkError',
  });

  await user.press(await screen.findByRole('button', { name: /^Score River City/ }));

  expect(getPathname()).toBe('/score/game-1');
});

test('a scorer whose session expires can still open their stored games', async () => {
  const server = new FakeScoringServer();
  await renderPortal({ ...server.routes, 'GET /manage/organizations': buildPage([]) });
  await screen.findByRole('button', { name: /^Score River City/ });
  server.failure = { status: 401, body: { errorCode: 'unauthorized', message: 'Sign in.' } };

  await act(() => jest.advanceTimersByTimeAsync(ASSIGNED_GAMES_REFRESH_MS));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Score River City/ })).toBeOnTheScreen();
});

test('the checklist counts the items whose data exists', async () => {
  const checklist = { logo: true, social: false, roster: true, game: false, scorer: false };
  await renderPortal(buildOperatorRoutes([buildTeam({ checklist })]));

  expect(await screen.findByText('2 of 5 complete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Roster, complete' })).toBeOnTheScreen();
});

test.each([
  ['Team logo', '/teams/hawks/edit'],
  ['Social links', '/teams/hawks/edit'],
  ['Roster', '/teams/hawks/roster'],
  ['First game', '/games/new'],
  ['Scorer assigned', '/games/new'],
])('the checklist item %s opens %s', async (title, pathname) => {
  const { user, getPathname } = await renderPortal(buildOperatorRoutes());

  await user.press(await screen.findByRole('button', { name: `${title}, to do` }));

  expect(getPathname()).toBe(pathname);
});

test('the switcher shows the chosen team', async () => {
  const teams = [buildTeam(), buildTeam({ id: 'owls', name: 'Northside Owls', playerCount: 9 })];
  const { user } = await renderPortal(buildOperatorRoutes(teams));

  await user.press(await screen.findByRole('button', { name: /Switch team/ }));
  await user.press(screen.getByRole('radio', { name: /Northside Owls/ }));

  expect(await screen.findByText('9 players on the roster')).toBeOnTheScreen();
});

test('a coach without a club reaches their stat sheets', async () => {
  const { user, getPathname } = await renderPortal({
    'GET /manage/organizations': buildPage([]),
    'GET /me/games': buildPage([]),
  });

  await user.press(await screen.findByRole('button', { name: /^Stat sheets/ }));

  expect(getPathname()).toBe('/sheets');
});

test('a final game is not listed among the games to score', async () => {
  const server = new FakeScoringServer({ status: 'final' });
  await renderPortal({ ...server.routes, 'GET /manage/organizations': buildPage([]) });

  expect(await screen.findByText('Finished games')).toBeOnTheScreen();
  expect(screen.queryByText('Your games to score')).not.toBeOnTheScreen();
});

describe('section order', () => {
  function getHeadings(pattern: RegExp) {
    return screen.getAllByRole('heading', { name: pattern }).map(({ props }) => props.children);
  }

  test.each([
    [false, ['Team setup', 'Games']],
    [true, ['Games', 'Team setup']],
  ])('a team with a roster and checklist.game %s shows %j', async (game, expectedHeadings) => {
    const checklist = { logo: false, social: false, roster: true, game, scorer: false };
    await renderPortal(buildOperatorRoutes([buildTeam({ checklist })]));
    await screen.findByText('Team setup');

    expect(getHeadings(/^(Team setup|Games)$/)).toEqual(expectedHeadings);
  });

  test('an organization with an event shows events before teams', async () => {
    const dates = { startDate: '2027-01-16', endDate: '2027-01-17' };
    const event = { id: 'classic', name: 'Winter Classic', courts: [], ...dates };
    await renderPortal({
      ...buildOperatorRoutes([]),
      'GET /manage/organizations/club/events': buildPage([event]),
    });
    await screen.findByText('Winter Classic');

    expect(getHeadings(/^(Teams|Events)$/)).toEqual(['Events', 'Teams']);
  });
});
