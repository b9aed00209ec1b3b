import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { renderApp } from '@/test/support/render';
import type { Schema } from '@/types/api';

import { buildGame } from './support/games';

const EMPTY_LIST = { items: [], nextOffset: null };
const EMPTY_HOME = { featured: [], live: EMPTY_LIST, upcoming: EMPTY_LIST, finals: EMPTY_LIST };
const TEAM: Schema<'TeamPage'> = {
  ...buildGame().homeTeam,
  programType: 'club',
  socialLinks: [{ kind: 'instagram', url: 'https://instagram.example.com/hawks' }],
  record: { wins: 0, losses: 0, ties: 0, pointsFor: 0, pointsAgainst: 0 },
  schedule: EMPTY_LIST,
  results: EMPTY_LIST,
  roster: [],
  stats: null,
};

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

describe('Home', () => {
  test('says when no game is live', async () => {
    await renderApp('/', { routes: { 'GET /home': { body: EMPTY_HOME } } });

    expect(await screen.findByText('No live games right now')).toBeOnTheScreen();
  });

  test('offers a retry after a failure, not the empty state', async () => {
    const { user, routes } = await renderApp('/', { routes: { 'GET /home': 'networkError' } });
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(screen.queryByText('No live games right now')).toBeNull();
    routes['GET /home'] = { body: EMPTY_HOME };

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('No live games right now')).toBeOnTheScreen();
  });

  test('"See all" opens a list that loads its next page', async () => {
    const getPage = (offset: unknown) => ({
      items: [buildGame({ id: `game-${offset}`, status: 'final', homeScore: offset ? 61 : 60 })],
      nextOffset: offset ? null : 1,
    });
    const { user } = await renderApp('/', {
      routes: {
        'GET /home': { body: { ...EMPTY_HOME, finals: getPage(0) } },
        'GET /games': ({ params }) => ({ body: getPage(params.offset) }),
      },
    });
    await user.press(await screen.findByRole('button', { name: 'See all' }));

    fireEvent(await screen.findByRole('button', { name: /Hawks 60, Final/ }), 'endReached');

    expect(await screen.findByRole('button', { name: /Hawks 61, Final/ })).toBeOnTheScreen();
  });
});

describe('Team', () => {
  async function pressButtons(...names: string[]) {
    const view = await renderApp('/t/home', { routes: { 'GET /teams/home': { body: TEAM } } });
    for (const name of names) await view.user.press(await screen.findByRole('button', { name }));
    return view;
  }

  beforeEach(() => jest.mocked(Linking.openURL).mockResolvedValue(true));

  test('one tap shares the page', async () => {
    const { services } = await pressButtons('Share page');

    expect(services.shareText).toHaveBeenCalledWith(
      'Northside Hawks\nhttps://tallyhoop.test/t/home',
    );
  });

  test('the roster links a parent to Player Privacy', async () => {
    const roster = [{ id: 'maya', displayName: 'Maya R.', jersey: '12', stats: null }];
    const routes = { 'GET /teams/home': { body: { ...TEAM, roster } } };
    const { user, getPathname } = await renderApp('/t/home', { routes });
    await user.press(await screen.findByRole('tab', { name: 'Roster' }));

    await user.press(screen.getByRole('button', { name: /^Is your child on this team/ }));

    expect(getPathname()).toBe('/player-privacy');
  });

  test('a link with a malformed id says that the team is unavailable', async () => {
    const body = { errorCode: 'invalid_input', field: 'team_id', message: 'Invalid UUID.' };
    await renderApp('/t/abc', { routes: { 'GET /teams/abc': { status: 422, body } } });

    expect(await screen.findByText('This team is no longer available')).toBeOnTheScreen();
  });

  test('a social link opens its address', async () => {
    await pressButtons('Instagram');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://instagram.example.com/hawks');
  });

  test('"Add to calendar" subscribes to the team’s feed', async () => {
    await pressButtons('Add to calendar', 'Open in my calendar');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'webcal://tallyhoop.test/teams/home/calendar.ics',
    );
  });

  test('a phone without a calendar app is told to copy the link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found.'));

    await pressButtons('Add to calendar', 'Open in my calendar');

    expect(await screen.findByText(/Copy the link instead/)).toBeOnTheScreen();
  });
});
