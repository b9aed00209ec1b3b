export const TEST_LOGINS = [
  { login: 'operator', name: 'Olivia Brandt', role: 'Runs the clubs and the tournament' },
  { login: 'scorer', name: 'Sam Okafor', role: 'Scores the games at the table' },
  { login: 'coach', name: 'Carla Mendes', role: 'Receives the stat sheets' },
  { login: 'parent', name: 'Priya Raman', role: "Chooses how a child's name is shown" },
  { login: 'follower', name: 'Felix Novak', role: 'Follows teams and gets alerts' },
];

export const LOGIN_PATTERN = '[A-Za-z0-9][A-Za-z0-9_\\-]{0,63}';

export function getLoginEmail(login: string): string {
  return `${login}@example.com`;
}

export function getLoginName(login: string): string {
  return TEST_LOGINS.find((testLogin) => testLogin.login === login)?.name ?? login;
}
