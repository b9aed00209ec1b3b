import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/Shell/AppProviders';
import type { Services } from '@/services/types';

const routes = require.context('./app', true, /\.tsx?$/);

// RootLayout hides the splash screen once the fonts and the stored session have loaded.
void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({
    Oswald_500Medium,
    Oswald_700Bold,
    Roboto_400Regular,
    Roboto_500Medium,
    Roboto_700Bold,
    ...Ionicons.font,
  });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
