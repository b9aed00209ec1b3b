import { Linking } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { usePushRegistration, useRequestPushPermission } from '@/hooks/Alerts/usePushRegistration';

/** Explains why this device gets no notifications, and offers the remedy. */
export function PushPermissionNotice() {
  const registration = usePushRegistration();
  const requestPermission = useRequestPushPermission();
  if (!registration || registration.token) return null;
  switch (registration.permission) {
    case 'undetermined':
      return (
        <Notice
          message="Get your alerts as notifications on this device."
          action={{ label: 'Turn on', onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          message="Notifications are off for Tallyhoop, so alerts only show in the app."
          action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
        />
      );
    case 'granted':
      return (
        <Notice message="This device can’t get notifications, so alerts only show in the app." />
      );
  }
}
