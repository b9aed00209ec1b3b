import { screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import type { FakeResponse } from '@/test/support/fakeApi';
import { renderApp } from '@/test/support/render';

import { buildOperatorRoutes, buildPage, buildPlayer, buildTeam } from './records';

const GRANT = {
  organizationId: 'metro',
  organizationName: 'Metro Hoops',
  createdAt: '2026-10-01T00:00:00Z',
};
const OWNERS = [
  { id: 'dana', displayName: 'Dana', email: 'dana@example.com', isCurrentUser: true },
  { id: 'sam', displayName: 'Sam', email: 'sam@example.com', isCurrentUser: false },
];

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const getDialogButton = (name: string) =>
  within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name });

/** `writeRoute` responds with success, after which `readRoute` responds with `nextResponse`. */
function respondAfterWrite(
  routes: Awaited<ReturnType<typeof renderApp>>['routes'],
  writeRoute: string,
  readRoute: string,
  nextResponse: FakeResponse,
) {
  routes[writeRoute] = () => {
    routes[readRoute] = nextResponse;
    return { status: 204 };
  };
}

function renderTeamEditor() {
  const routes = buildOperatorRoutes([buildTeam({ grants: [GRANT] })]);
  return renderApp('/teams/hawks/edit', { isSignedIn: true, routes });
}

function buildOrganizationPage(owners: typeof OWNERS) {
  return buildPage([{ id: 'club', name: 'Northside', type: 'club', owners, teams: [] }]);
}

function renderOrganizationEditor(owners: typeof OWNERS) {
  const routes = {
    ...buildOperatorRoutes([]),
    'GET /manage/organizations': buildOrganizationPage(owners),
  };
  return renderApp('/organizations/club/edit', { isSignedIn: true, routes });
}

test('a revoked organization leaves the team’s list', async () => {
  const { user, routes } = await renderTeamEditor();
  respondAfterWrite(routes, 'DELETE /teams/hawks/grants/metro', 'GET /manage/teams/hawks', {
    body: buildTeam(),
  });
  await user.press(await findButton('Revoke Metro Hoops'));

  await user.press(getDialogButton('Revoke'));

  await waitFor(() => expect(screen.queryByText('Metro Hoops')).toBeNull());
});

test('a failed revocation is shown in its dialog', async () => {
  const { user, routes } = await renderTeamEditor();
  routes['DELETE /teams/hawks/grants/metro'] = 'networkError';
  await user.press(await findButton('Revoke Metro Hoops'));

  await user.press(getDialogButton('Revoke'));

  expect(await screen.findByText(/reach Tallyhoop/)).toBeOnTheScreen();
});

test('replacing the invite code shows the new one', async () => {
  const { user, routes } = await renderTeamEditor();
  respondAfterWrite(routes, 'POST /teams/hawks/invite-code', 'GET /manage/teams/hawks', {
    body: buildTeam({ inviteCode: '2345678923' }),
  });
  await user.press(await findButton('Get a new code'));

  await user.press(await findButton('Replace code'));

  expect(await screen.findByText('23456-78923')).toBeOnTheScreen();
});

test('replacing a claim code shows the new one', async () => {
  const rosterRoute = 'GET /manage/teams/hawks/players';
  const { user, routes } = await renderApp('/teams/hawks/roster', {
    isSignedIn: true,
    routes: { ...buildOperatorRoutes(), [rosterRoute]: { body: { players: [buildPlayer()] } } },
  });
  respondAfterWrite(routes, 'POST /players/maya/claim-code', rosterRoute, {
    body: { players: [buildPlayer({ claimCode: '2345678923' })] },
  });
  await user.press(await findButton(/^Maya Rivera/));
  await user.press(await findButton('Get a new code'));

  await user.press(await findButton('Replace code'));

  expect(await screen.findByText('23456-78923')).toBeOnTheScreen();
});

test('a removed owner leaves the list', async () => {
  const { user, routes } = await renderOrganizationEditor(OWNERS);
  respondAfterWrite(
    routes,
    'DELETE /organizations/club/owners/sam',
    'GET /manage/organizations',
    buildOrganizationPage(OWNERS.slice(0, 1)),
  );
  await user.press(await findButton('Remove Sam'));

  await user.press(getDialogButton('Remove'));

  await waitFor(() => expect(screen.queryByText('Sam')).toBeNull());
});

test('the only owner cannot leave', async () => {
  await renderOrganizationEditor(OWNERS.slice(0, 1));

  expect(await screen.findByText('Dana (you)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Leave/ })).toBeNull();
});
