import { screen, waitFor } from '@testing-library/react-native';

import { StatSheetsScreen } from '@/components/Sheets/StatSheetsScreen';
import { renderApp, renderWithProviders, type RenderOptions } from '@/test/support/render';
import { TEST_USER } from '@/test/support/testServices';

import { createSheetRoutes, VERIFIED_COPY } from './sheetRoutes';

const VERIFIED_DOWNLOAD = expect.objectContaining({ path: VERIFIED_COPY.pdfUrl });

function renderSheets(options: RenderOptions) {
  return renderWithProviders(<StatSheetsScreen />, { isSignedIn: true, ...options });
}

test('an export opens the share sheet', async () => {
  const { user, services } = await renderSheets({ routes: createSheetRoutes() });

  await user.press(await screen.findByText('W 54–52'));
  await user.press(screen.getByText('Export verified copy'));

  await waitFor(() => expect(services.shareFile).toHaveBeenCalledWith(VERIFIED_DOWNLOAD));
});

test('an export updates the count', async () => {
  const { user } = await renderSheets({ routes: createSheetRoutes({ usedCount: 1 }) });

  await user.press(await screen.findByText('W 54–52'));
  await user.press(screen.getByText('Export verified copy'));

  expect(await screen.findByText('2 of 3 used')).toBeOnTheScreen();
});

test('a blocked export opens Subscription and continues after the purchase', async () => {
  const { user, services, getPathname } = await renderApp('/sheets', {
    isSignedIn: true,
    routes: createSheetRoutes({ usedCount: 3 }),
  });

  await user.press(await screen.findByText('W 54–52'));
  await user.press(screen.getByText('Export verified copy'));
  await user.press(await screen.findByRole('button', { name: /^Subscribe/ }));

  await waitFor(() => expect(getPathname()).toBe('/sheets'));
  expect(services.shareFile).toHaveBeenCalledWith(VERIFIED_DOWNLOAD);
});

test('a failed download is shown beside its row', async () => {
  const { user } = await renderSheets({
    routes: createSheetRoutes(),
    services: { shareFile: () => Promise.reject(new Error('disk full')) },
  });

  await user.press(await screen.findByText('Season spreadsheet'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});

test('failed mail names the address', async () => {
  await renderSheets({ routes: createSheetRoutes({ failedTo: ['ben@example.com'] }) });

  expect(await screen.findByText('Couldn’t e-mail ben@example.com')).toBeOnTheScreen();
});

test('Resend clears the flag', async () => {
  const routes = createSheetRoutes({ failedTo: ['ben@example.com'] });
  const { user } = await renderSheets({ routes });

  await user.press(await screen.findByRole('button', { name: 'Resend' }));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a user without a team is told which address to have added', async () => {
  await renderSheets({
    routes: { 'GET /me/staffed-teams': { body: { items: [], nextOffset: null } } },
  });

  expect(await screen.findByText(`add ${TEST_USER.email}`, { exact: false })).toBeOnTheScreen();
});
