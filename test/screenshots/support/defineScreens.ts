import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/constants/tokens';
import { signInLogin, type ApiUser } from '@/dev/api/client';
import type { DemoData } from '@/dev/demo/seedDemoData';
import { OUTPUT_DIRECTORY } from '@/dev/stack/paths';
import { test } from '@/test/e2e/support/fixtures';
import { getTestStack, readFromGlobalSetup } from '@/test/e2e/support/testStack';
import { signIn } from '@/test/e2e/support/users';

import { findNameAndContrastViolations, findSmallTargets } from './auditScreen';
import { fulfillWithServerError, interceptDataRequests, trackRequests } from './network';

const REPAINT_MS = 400;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** States that the runner produces on any screen, besides the loaded one. */
type GenericState = 'loading' | 'error' | 'offline' | 'signed-out';
export const NETWORK_STATES: GenericState[] = ['loading', 'error', 'offline'];
export const ALL_STATES: GenericState[] = [...NETWORK_STATES, 'signed-out'];

type ScreenContext = { page: Page; demo: DemoData; user: ApiUser; isTablet: boolean };

export type Screen = {
  name: string;
  /** A function may first create data of its own, or intercept requests for an empty state. */
  path: string | ((context: ScreenContext) => string | Promise<string>);
  /** A test login, or any other name for an account without data. Omitted: anonymous. */
  login?: string;
  states?: GenericState[];
  /** Runs on the loaded screen, to open a tab or a sheet or to fill a form. */
  interact?: (context: ScreenContext) => Promise<unknown>;
  /** A taller viewport shows a long screen whole. */
  viewportHeight?: number;
  /** The smallest width and height of a control on the loaded screen. The default is 44. */
  minTargetSize?: number;
};

async function openScreen(screen: Screen, state: GenericState | 'loaded', context: ScreenContext) {
  const { page, user } = context;
  const waitForIdleNetwork = trackRequests(page);
  if (screen.login && state !== 'signed-out') await signIn(page, user);
  const route = typeof screen.path === 'string' ? screen.path : await screen.path(context);
  if (state === 'loading') await interceptDataRequests(page, () => {});
  if (state === 'error') await interceptDataRequests(page, fulfillWithServerError);

  await page.goto(route);
  await page.getByText(/\S/).filter({ visible: true }).first().waitFor({ timeout: 60_000 });
  if (state === 'loading') return;
  if (state === 'error')
    await page
      .getByRole('button', { name: /try again/i })
      .first()
      .waitFor();
  await waitForIdleNetwork();

  if (screen.interact && (state === 'loaded' || state === 'offline')) {
    await screen.interact(context);
    await waitForIdleNetwork();
  }
  if (state === 'offline') await page.context().setOffline(true);
}

/** Declares a test for each screen and state. Each is shot and audited in light and dark. */
export function defineScreens(screens: Screen[]): void {
  for (const screen of screens) {
    for (const state of ['loaded', ...(screen.states ?? [])] as const) {
      test(`${screen.name} ${state}`, async ({ page, viewport }, { project }) => {
        if (viewport && screen.viewportHeight) {
          await page.setViewportSize({ width: viewport.width, height: screen.viewportHeight });
        }
        await openScreen(screen, state, {
          page,
          demo: readFromGlobalSetup('E2E_DEMO_DATA'),
          user: await signInLogin(getTestStack().apiUrl, screen.login ?? 'operator'),
          isTablet: project.name === 'tablet',
        });
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(REPAINT_MS);
          const fileName = `${screen.name}.${state}.${project.name}.${colorScheme}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', fileName) });
          expect.soft(await findNameAndContrastViolations(page), colorScheme).toEqual([]);
        }
        const minTargetSize = (state === 'loaded' && screen.minTargetSize) || MIN_TOUCH_TARGET;
        expect(await findSmallTargets(page, minTargetSize), 'small targets').toEqual([]);
      });
    }
  }
}
