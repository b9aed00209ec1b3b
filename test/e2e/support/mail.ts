import type { Email } from 'postal-mime';

import { readMail } from '@/dev/stack/mailbox';
import { waitUntil } from '@/dev/stack/waitUntil';

import { getTestStack } from './testStack';

/** Resolves with the messages to `address` once there is at least one. */
export async function waitForMail(address: string): Promise<Email[]> {
  const readMessages = () => readMail(getTestStack().mailDirectory, address);
  await waitUntil(`${address} has mail`, async () => (await readMessages()).length > 0, 60_000);
  return readMessages();
}
