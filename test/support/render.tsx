import { act, userEvent } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/components/Shell/AppProviders';
import type { Services } from '@/services/types';

import { createFakeApi, type FakeRoutes } from './fakeApi';
import { createMemoryTokenStore, createTestServices, TEST_SESSION } from './testServices';

export type RenderOptions = {
  routes?: FakeRoutes;
  isSignedIn?: boolean;
  services?: Partial<Services>;
};

const SIGN_IN_ROUTES: FakeRoutes = {
  'GET /auth/provider': {
    body: { authorizationEndpoint: 'https://id.test/auth', clientId: 'app', scopes: ['openid'] },
  },
  'POST /auth/signin': { body: TEST_SESSION },
};

async function renderRoutes(
  routeContext: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  options: RenderOptions,
) {
  const routes = { ...SIGN_IN_ROUTES, ...options.routes };
  const { httpAdapter, requests } = createFakeApi(routes);
  const tokenStore = createMemoryTokenStore(options.isSignedIn ? TEST_SESSION : null);
  const services = createTestServices({ httpAdapter, tokenStore, ...options.services });

  function Wrapper({ children }: PropsWithChildren) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  // renderRouter switches Jest to fake timers.
  const view = renderRouter(routeContext, { initialUrl, wrapper: Wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { user, requests, routes, services, getPathname: view.getPathname, unmount: view.unmount };
}

/** Renders one element as a screen. A navigation changes getPathname() and shows nothing. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const routeContext = {
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => element,
    '[...path]': () => null,
  };
  return renderRoutes(routeContext, '/', options);
}

/** Renders the app's real routes, starting at `initialUrl`. */
export function renderApp(initialUrl: string, options: RenderOptions = {}) {
  return renderRoutes('./app', initialUrl, options);
}
