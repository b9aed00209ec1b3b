import { screen, waitFor } from '@testing-library/react-native';

import { PlayerPrivacyScreen } from '@/components/PlayerPrivacy/PlayerPrivacyScreen';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { renderApp, renderWithProviders } from '@/test/support/render';
import type { Schema } from '@/types/api';

import { buildPage, buildPlayer, buildTeam } from './records';

const CLUB_ENTRY = { ...buildPlayer(), team: buildTeam() };
const SCHOOL_ENTRY = {
  ...buildPlayer({ id: 'maya-school', profileId: 'school-profile' }),
  team: buildTeam({ id: 'prep', name: 'Summit Prep' }),
};

function renderScreen(players: Schema<'ClaimedPlayer'>[], routes: FakeRoutes = {}) {
  return renderWithProviders(<PlayerPrivacyScreen />, {
    isSignedIn: true,
    routes: { 'GET /me/players': buildPage(players), ...routes },
  });
}

test('without a claimed player it says how to get a code', async () => {
  await renderScreen([]);

  expect(await screen.findByText(/Ask your coach or club director/)).toBeOnTheScreen();
});

test('a claim link does not explain how to get a code', async () => {
  const routes = { 'GET /me/players': buildPage([]) };
  await renderApp('/claim/MNPQRSTVWX', { isSignedIn: true, routes });

  await screen.findByLabelText('Claim code');

  expect(screen.queryByText('Don’t have a code?')).not.toBeOnTheScreen();
});

test('an unknown code is reported at its field', async () => {
  const body = { errorCode: 'unknown_code', field: 'code', message: 'That code isn’t valid.' };
  const { user } = await renderScreen([], { 'POST /me/players': { status: 422, body } });
  await user.paste(await screen.findByLabelText('Claim code'), 'abcde fghjk');

  await user.press(screen.getByRole('button', { name: 'Claim player' }));

  expect(await screen.findByText('That code isn’t valid.')).toBeOnTheScreen();
});

test('each mode previews the public name', async () => {
  await renderScreen([CLUB_ENTRY]);

  expect(await screen.findByRole('radio', { name: /Name: “Maya R.”/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Jersey only: “#12”/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /Hidden: “Player”/ })).not.toBeChecked();
});

test('a failed change says so and shows the mode that still applies', async () => {
  const { user } = await renderScreen([CLUB_ENTRY], {
    'PUT /players/maya/privacy': 'networkError',
  });

  await user.press(await screen.findByRole('radio', { name: /Hidden/ }));

  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Name:/ })).toBeChecked();
});

test('entries with one profile are shown as one child', async () => {
  await renderScreen([CLUB_ENTRY, { ...SCHOOL_ENTRY, profileId: CLUB_ENTRY.profileId }]);

  expect(await screen.findAllByRole('heading', { name: 'Maya Rivera' })).toHaveLength(1);
  expect(screen.getByText(/Summit Prep/)).toBeOnTheScreen();
});

test('two entries are linked after a confirmation', async () => {
  const linkPlayers = jest.fn(() => ({ body: CLUB_ENTRY }));
  const { user } = await renderScreen([CLUB_ENTRY, SCHOOL_ENTRY], {
    'POST /players/maya/links': linkPlayers,
  });
  const [linkButton] = await screen.findAllByRole('button', { name: /Same child/ });

  await user.press(linkButton!);
  await user.press(screen.getByRole('button', { name: /Summit Prep/ }));
  await user.press(screen.getByRole('button', { name: 'Link' }));

  await waitFor(() =>
    expect(linkPlayers).toHaveBeenCalledWith(
      expect.objectContaining({ body: { otherPlayerId: 'maya-school' } }),
    ),
  );
});
