import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from '@/components/ui/form/NativeDateTimeInput';
import { Root } from '@/Root';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';
import { createFakeBilling } from '@/test/support/fakeBilling';

import { browserServices } from './standIns/browserServices';
import { createFakePushGateway } from './standIns/fakePushGateway';
import { pressButtonsOnRelease } from './standIns/pressButtonsOnRelease';

declare global {
  /** Set by the end-to-end harness before the bundle loads. */
  var TALLYHOOP_API_URL: string | undefined;
}

const DEVELOPMENT_API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

function getApiUrl(): string {
  if (globalThis.TALLYHOOP_API_URL) return globalThis.TALLYHOOP_API_URL;
  const bundleHost = isBrowser ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

const services: Services = {
  ...deviceServices,
  apiUrl: getApiUrl(),
  DateTimeInput: NativeDateTimeInput,
  pushGateway: createFakePushGateway(),
  billing: createFakeBilling(),
  ...(isBrowser && browserServices),
};

if (isBrowser) pressButtonsOnRelease();

// In a browser, the sign-in popup loads this bundle only to pass the code to its opener.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) registerRootComponent(() => <Root services={services} />);
