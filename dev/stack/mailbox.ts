import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import PostalMime, { type Email } from 'postal-mime';

/** Returns the messages that the SMTP catcher stored for `address`, oldest first. */
export async function readMail(mailDirectory: string, address: string): Promise<Email[]> {
  const fileNames = (await readdir(mailDirectory)).filter((name) => name.endsWith('.eml')).sort();
  const messages = await Promise.all(
    fileNames.map(async (name) => PostalMime.parse(await readFile(path.join(mailDirectory, name)))),
  );
  return messages.filter(({ to = [] }) => to.some((recipient) => recipient.address === address));
}
