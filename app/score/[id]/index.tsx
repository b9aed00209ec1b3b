import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/components/Capture/CaptureScreen';

export default function ScoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaptureScreen gameId={id} />;
}
