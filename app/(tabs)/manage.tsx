import { Screen } from '@/components/ui/Screen';

export default function ManageRoute() {
  return <Screen isTabRoot title="Manage" />;
}
