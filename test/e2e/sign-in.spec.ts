import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { signIn } from './support/users';

test('a test login signs in through the identity provider', async ({ page }) => {
  await page.goto('/account');

  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await (await popupEvent).getByRole('button', { name: 'coach' }).click();

  await expect(page.getByText('coach@example.com')).toBeVisible();
});

test('a session survives a restart', async ({ page, operator }) => {
  await signIn(page, operator);
  await page.goto('/account');

  await page.reload();

  await expect(page.getByText(operator.email)).toBeVisible();
});
