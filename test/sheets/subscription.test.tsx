import { screen } from '@testing-library/react-native';

import { SubscriptionScreen } from '@/components/Subscription/SubscriptionScreen';
import { unconfiguredBilling, type Billing } from '@/services/billing';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { createFakeBilling, FAKE_PLAN } from '@/test/support/fakeBilling';
import { renderWithProviders } from '@/test/support/render';

import { createSheetRoutes } from './sheetRoutes';

function renderSubscription(billing: Billing, routes: FakeRoutes = createSheetRoutes()) {
  const options = { isSignedIn: true, routes, services: { billing } };
  return renderWithProviders(<SubscriptionScreen />, options);
}

test('the price and the renewal terms come from Billing', async () => {
  await renderSubscription(createFakeBilling());

  expect(await screen.findByText(FAKE_PLAN.price)).toBeOnTheScreen();
  expect(screen.getByText(FAKE_PLAN.renewalTerms, { exact: false })).toBeOnTheScreen();
});

test('production offers no purchase', async () => {
  await renderSubscription(unconfiguredBilling);

  expect(await screen.findByText('Purchases are not available yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('a receipt that the server refuses activates nothing', async () => {
  const refusal = { errorCode: 'receipt_refused', message: 'Not confirmed.' };
  const { user } = await renderSubscription(createFakeBilling(), {
    ...createSheetRoutes(),
    'POST /me/subscription': { status: 422, body: refusal },
  });

  await user.press(await screen.findByRole('button', { name: /^Subscribe/ }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not confirmed/);
  expect(screen.queryByText('Active')).toBeNull();
});

test('a cancelled purchase shows no error', async () => {
  const { user } = await renderSubscription({ ...createFakeBilling(), purchase: async () => null });

  await user.press(await screen.findByRole('button', { name: /^Subscribe/ }));

  expect(await screen.findByRole('button', { name: /^Subscribe/, busy: false })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('restore activates an earlier purchase', async () => {
  const billing = createFakeBilling();
  await billing.purchase();
  const { user } = await renderSubscription(billing);

  await user.press(await screen.findByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('restore says when there is nothing to restore', async () => {
  const { user } = await renderSubscription(createFakeBilling());

  await user.press(await screen.findByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('a subscription that expired in the store reverts to the quota', async () => {
  const billing = createFakeBilling();
  billing.expire();

  await renderSubscription(billing, createSheetRoutes({ expiresAt: '2999-01-01T00:00:00Z' }));

  expect(await screen.findByText(/Your subscription ended/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 3 used')).toBeOnTheScreen();
});

test('a renewal in the store reaches the server', async () => {
  const billing = createFakeBilling();
  await billing.purchase();

  await renderSubscription(billing, createSheetRoutes({ expiresAt: '2001-01-01T00:00:00Z' }));

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
