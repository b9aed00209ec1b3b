import { signInLogin, type ApiUser } from '@/dev/api/client';
import { DEVELOPMENT_API_URL, DEVELOPMENT_PORTS } from '@/dev/stack/developmentPorts';
import { isPortOpen } from '@/dev/stack/network';

export async function signInToDevelopment(login: string): Promise<ApiUser> {
  if (!(await isPortOpen(DEVELOPMENT_PORTS.api))) {
    throw new Error(`Nothing answers at ${DEVELOPMENT_API_URL}. Run npm run dev first.`);
  }
  return signInLogin(DEVELOPMENT_API_URL, login);
}
