import { Screen } from '@/components/ui/Screen';

export default function TallyhoopRoute() {
  return <Screen isTabRoot title="Tallyhoop" />;
}
