import { runScript } from './runScript';
import { signInToDevelopment } from './signInToDevelopment';

runScript(async () => {
  const login = process.argv[2];
  if (!login) throw new Error('Usage: npm run --silent dev:create-token -- LOGIN');
  const { session } = await signInToDevelopment(login);
  console.log(session.token);
});
