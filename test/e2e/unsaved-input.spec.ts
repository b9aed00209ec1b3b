import { expect } from '@playwright/test';

import { createGameScenario } from '@/dev/api/scenario';

import { test } from './support/fixtures';
import { signIn } from './support/users';

test.beforeEach(async ({ page, operator }) => {
  await createGameScenario(operator);
  await signIn(page, operator);
  await page.goto('/manage');
  await page.getByRole('button', { name: 'Edit team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Northside Owls');
});

test('discarding an edit returns to the portal unchanged', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Northside Hawks. Switch team' })).toBeVisible();
});

test('an edit made before going offline is saved after reconnection', async ({ page, context }) => {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await context.setOffline(true);
  await expect(saveButton).toBeDisabled();

  await context.setOffline(false);
  await saveButton.click();

  await expect(page.getByRole('button', { name: 'Northside Owls. Switch team' })).toBeVisible();
});
