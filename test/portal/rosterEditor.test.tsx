import { screen, waitFor } from '@testing-library/react-native';

import type { FakeRoutes } from '@/test/support/fakeApi';
import { renderApp } from '@/test/support/render';
import type { Schema } from '@/types/api';

import { buildOperatorRoutes, buildPlayer } from './records';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderRoster(players: Schema<'PlayerRecord'>[], routes: FakeRoutes = {}) {
  return renderApp('/teams/hawks/roster', {
    isSignedIn: true,
    routes: {
      ...buildOperatorRoutes(),
      'GET /manage/teams/hawks/players': { body: { players } },
      ...routes,
    },
  });
}

async function previewPastedText(response: FakeRoutes[string]) {
  const view = await renderRoster([], { 'POST /roster-imports/preview': response });
  await view.user.press(await findButton('Import'));
  await view.user.paste(await screen.findByLabelText('Paste your roster'), 'Rivera Maya 12');
  await view.user.press(await findButton('Review'));
  return view;
}

test('a jersey that a teammate wears is pointed out', async () => {
  const { user } = await renderRoster([buildPlayer()]);
  await user.press(await findButton('Add players'));

  await user.paste(screen.getByLabelText('Jersey'), '12');

  expect(await screen.findByText('Maya Rivera also wears #12.')).toBeOnTheScreen();
});

test('closing the sheet over a typed name asks first', async () => {
  const { user } = await renderRoster([]);
  await user.press(await findButton('Add players'));
  await user.paste(screen.getByLabelText('First name'), 'Maya');

  await user.press(await findButton('Close'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('modes looser than a guardian’s choice are not offered', async () => {
  const player = buildPlayer({ privacyMode: 'jersey_only', guardianPrivacyMode: 'jersey_only' });
  const { user } = await renderRoster([player]);

  await user.press(await findButton(/Maya Rivera/));

  expect(screen.getByRole('radio', { name: 'Hidden' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Name' })).toBeNull();
});

test('a shared claim code includes its link', async () => {
  const { user, services } = await renderRoster([buildPlayer()]);
  await user.press(await findButton(/Maya Rivera/));

  await user.press(await findButton('Share'));

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://tallyhoop.test/claim/MNPQRSTVWX'),
  );
});

test('a guardian is removed after a confirmation', async () => {
  const guardians = [{ userId: 'sam', displayName: 'Sam Rivera', email: null }];
  const removeGuardian = jest.fn(() => ({ status: 204 }));
  const { user } = await renderRoster([buildPlayer({ guardians })], {
    'DELETE /players/maya/guardians/sam': removeGuardian,
  });
  await user.press(await findButton(/Maya Rivera/));

  await user.press(await findButton('Remove Sam Rivera'));
  await user.press(screen.getByLabelText('Remove'));

  await waitFor(() => expect(removeGuardian).toHaveBeenCalledTimes(1));
});

test('an ambiguous import shows the cause and keeps the text', async () => {
  const body = { errorCode: 'ambiguous_roster', message: 'Row 1 has two numbers.', field: 'file' };
  await previewPastedText({ status: 422, body });

  expect(await screen.findByText('Row 1 has two numbers.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paste your roster')).toHaveDisplayValue('Rivera Maya 12');
});

test('swapped names are saved swapped', async () => {
  const players = [{ firstName: 'Rivera', lastName: 'Maya', jersey: '12' }];
  const { user, requests } = await previewPastedText({ body: { players, skippedRowCount: 0 } });

  await user.press(await findButton('Swap first and last names'));
  await user.press(await findButton('Import 1 player'));

  const request = requests.find(({ route }) => route === 'POST /teams/hawks/roster-imports');
  expect(request?.body).toEqual({
    players: [{ firstName: 'Maya', lastName: 'Rivera', jersey: '12' }],
  });
});
