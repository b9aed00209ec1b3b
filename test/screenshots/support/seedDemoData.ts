import { seedDemoData } from '@/dev/demo/seedDemoData';
import { getTestStack, publishToWorkers } from '@/test/e2e/support/testStack';

export default async function seedTestStack(): Promise<void> {
  publishToWorkers('E2E_DEMO_DATA', await seedDemoData(getTestStack().apiUrl));
}
