import { Screen } from '@/components/ui/Screen';

export default function FollowingRoute() {
  return <Screen isTabRoot title="Following" />;
}
