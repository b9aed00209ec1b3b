import { screen, waitFor } from '@testing-library/react-native';

import { TeamForm } from '@/components/TeamEditor/TeamForm';
import { getTeamFormValues } from '@/schemas/team';
import type { Services } from '@/services/types';
import { renderApp, renderWithProviders } from '@/test/support/render';

import { buildOperatorRoutes, buildTeam } from './records';

const PICKED_LOGO = { uri: 'file:///logo.png', name: 'logo.png', mimeType: 'image/png' };

async function renderNewTeamForm(services: Partial<Services> = {}) {
  const team = buildTeam();
  const view = await renderWithProviders(
    <TeamForm organizationId="club" initialValues={getTeamFormValues(team)} />,
    {
      isSignedIn: true,
      services,
      routes: { 'POST /teams': { status: 201, body: team }, 'PUT /teams/hawks': { body: team } },
    },
  );
  const findRequests = (route: string) =>
    view.requests.filter((request) => request.route === route);
  return { ...view, findRequests };
}

const getButton = (name: string) => screen.getByRole('button', { name });

test('an invalid coach e-mail is rejected in the form', async () => {
  const { user, findRequests } = await renderNewTeamForm();
  await user.paste(screen.getByLabelText('Coach e-mails'), 'coach@nowhere');

  await user.press(getButton('Create team'));

  expect(screen.getByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  expect(findRequests('POST /teams')).toEqual([]);
});

test('a social link gets its scheme and kind from the typed address', async () => {
  const { user, findRequests } = await renderNewTeamForm();
  await user.paste(screen.getByLabelText('Social links'), 'www.instagram.com/hawks');

  await user.press(getButton('Create team'));

  const socialLinks = [{ kind: 'instagram', url: 'https://www.instagram.com/hawks' }];
  await waitFor(() => expect(findRequests('POST /teams')[0]?.body).toMatchObject({ socialLinks }));
});

test('a social link without https is rejected', async () => {
  const { user } = await renderNewTeamForm();
  await user.paste(screen.getByLabelText('Social links'), 'http://hawks.example.com');

  await user.press(getButton('Add social link'));

  expect(screen.getByText('Use a link that starts with https://.')).toBeOnTheScreen();
});

test('a high school team is saved without an age group', async () => {
  const { user, findRequests } = await renderNewTeamForm();
  await user.press(screen.getByRole('radio', { name: 'High school' }));

  await user.press(getButton('Create team'));

  await waitFor(() =>
    expect(findRequests('POST /teams')[0]?.body).toMatchObject({ ageGroup: null }),
  );
});

test('denied photo permission explains how to enable it', async () => {
  const { user } = await renderNewTeamForm({ pickLogo: async () => ({ status: 'denied' }) });

  await user.press(getButton('Add logo'));

  expect(await screen.findByText(/In Settings, choose Tallyhoop/)).toBeOnTheScreen();
});

test('a retry after a failed upload sends the kept logo and creates no second team', async () => {
  const { user, routes, findRequests, getPathname } = await renderNewTeamForm({
    pickLogo: async () => ({ status: 'picked', file: PICKED_LOGO }),
  });
  routes['POST /teams/hawks/logo'] = 'networkError';
  await user.press(getButton('Add logo'));
  await user.press(getButton('Create team'));
  await screen.findByText(/The team is saved, but its logo isn’t/);
  routes['POST /teams/hawks/logo'] = { body: { logoUrl: '/teams/hawks/logo' } };

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(getPathname()).toBe('/manage'));
  expect(findRequests('POST /teams/hawks/logo')).toHaveLength(2);
  expect(findRequests('POST /teams')).toHaveLength(1);
});

test('an organization without teams can create an event in place of its first team', async () => {
  const { user, getPathname } = await renderApp('/teams/new?organizationId=club', {
    isSignedIn: true,
    routes: buildOperatorRoutes([]),
  });

  await user.press(await screen.findByRole('button', { name: 'New event' }));

  expect(getPathname()).toBe('/events/new');
});
