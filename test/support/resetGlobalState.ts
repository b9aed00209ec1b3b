import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { hideToast } from '@/store/toastStore';

beforeEach(async () => {
  // A throttled cache write from the previous test must not land in this test's storage.
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  hideToast();
  await AsyncStorage.clear();
});
