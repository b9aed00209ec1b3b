import { Share } from 'react-native';

import { authorizeInBrowser } from './device/authorization';
import { appendFile, createTextFile, pickDocument, shareFile } from './device/files';
import { pickLogo } from './device/logoPicker';
import { openStream } from './device/openStream';
import { secureTokenStore } from './device/secureTokenStore';
import type { Services } from './types';

/** The services that the phone's own modules provide. */
export const deviceServices: Omit<
  Services,
  'apiUrl' | 'DateTimeInput' | 'pushGateway' | 'billing'
> = {
  openStream,
  tokenStore: secureTokenStore,
  authorize: authorizeInBrowser,
  shareText: async (message) => void (await Share.share({ message })),
  shareFile,
  pickDocument,
  pickLogo,
  createTextFile,
  appendFile,
};
