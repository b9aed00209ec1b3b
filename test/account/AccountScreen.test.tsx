import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/components/Account/AccountScreen';
import { useUnsentPlayCount } from '@/hooks/Scoring/useUnsentPlayCount';
import { renderWithProviders } from '@/test/support/render';

jest.mock('@/hooks/Scoring/useUnsentPlayCount');

beforeEach(() => {
  jest.mocked(useUnsentPlayCount).mockReturnValue(0);
});

test('signing out warns of unsent plays', async () => {
  jest.mocked(useUnsentPlayCount).mockReturnValue(14);
  const { user } = await renderWithProviders(<AccountScreen />, { isSignedIn: true });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText('You have 14 unsent plays')).toBeOnTheScreen();
});

test('signing out removes the stored token', async () => {
  const { user, services } = await renderWithProviders(<AccountScreen />, { isSignedIn: true });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getByLabelText('Sign out'));

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await services.tokenStore.read()).toBeNull();
});

test('a failed deletion keeps the session and shows the cause', async () => {
  const { user, services } = await renderWithProviders(<AccountScreen />, {
    isSignedIn: true,
    routes: { 'DELETE /me': 'networkError' },
  });
  await user.press(screen.getByRole('button', { name: 'Delete account' }));
  await user.paste(screen.getByLabelText('Type “DELETE” to confirm'), 'DELETE');

  await user.press(screen.getByLabelText('Delete account'));

  expect(await screen.findByText(/Can't reach Tallyhoop/)).toBeOnTheScreen();
  expect(await services.tokenStore.read()).not.toBeNull();
});

test('the chosen theme is stored', async () => {
  const { user } = await renderWithProviders(<AccountScreen />);

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await AsyncStorage.getItem('theme')).toContain('dark');
});
