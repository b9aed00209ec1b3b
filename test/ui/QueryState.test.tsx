import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { QueryState } from '@/components/ui/QueryState';
import { useApiClient } from '@/contexts/ApiClientContext';
import { renderWithProviders } from '@/test/support/render';

const TEAM_RESPONSE = { body: { name: 'Hawks' } };

function TeamName() {
  const api = useApiClient();
  const query = useQuery({ queryKey: ['team'], queryFn: () => api.get('/team'), retry: false });
  return <QueryState query={query}>{({ data }) => <AppText>{data.name}</AppText>}</QueryState>;
}

test('a failed request can be retried', async () => {
  const { user, routes } = await renderWithProviders(<TeamName />, {
    routes: { 'GET /team': 'networkError' },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  routes['GET /team'] = TEAM_RESPONSE;

  await user.press(retryButton);

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
});

test('an offline query loads by itself after reconnection', async () => {
  onlineManager.setOnline(false);
  await renderWithProviders(<TeamName />, { routes: { 'GET /team': TEAM_RESPONSE } });
  await screen.findByText('No connection');

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
});

test('a 404 says that the item is gone', async () => {
  await renderWithProviders(<TeamName />);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
