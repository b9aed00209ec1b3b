import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { NativeDateTimeInput } from '@/components/ui/form/NativeDateTimeInput';
import { unconfiguredBilling } from '@/services/billing';
import { devicePushGateway } from '@/services/device/pushNotifications';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';
import { parseApiUrl } from '@/utils/apiUrl';

import { Root } from './Root';

const services: Services = {
  ...deviceServices,
  apiUrl: parseApiUrl(Constants.expoConfig?.extra?.apiUrl),
  DateTimeInput: NativeDateTimeInput,
  pushGateway: devicePushGateway,
  billing: unconfiguredBilling,
};

registerRootComponent(() => <Root services={services} />);
