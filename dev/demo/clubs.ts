import type { TeamInput } from '../api/builders';
import type { Schemas } from '../api/client';
import { getLoginEmail } from '../identityProvider/logins';

export type DemoTeam = Omit<TeamInput, 'organizationId'> & { logoName?: string };

const FIRST_NAMES = `Lena Tessa Imani Grace Ruby Chloe Hana Amara Bianca Camila Dani Elena Farah Gia
  Harper Isla Jada Kiara Leah Mina Noor Olive Paige Quinn Rosa Sienna Talia Uma Vera Willa Yara
  Zuri Addie Brynn Cora Esme Josie`.split(/\s+/);
const LAST_NAMES = `Fischer Nguyen Carter Olsen Santos Adams Yamada Okoro Russo Vega Hart Petrov
  Aziz Moreau Lindgren Bell Monroe Shah Cohen Park Haddad Greer Dalton Ibarra Whitfield Jensen
  Castillo Eze Novak`.split(/\s+/);
const JERSEYS = ['5', '10', '14', '23', '30', '2', '11', '24', '32', '1', '15', '4', '22', '8'];
const ROSTER_SIZE = 9;

function buildRoster(teamIndex: number): Schemas['PlayerCreate'][] {
  return Array.from({ length: ROSTER_SIZE }, (_, playerIndex) => {
    const index = teamIndex * ROSTER_SIZE + playerIndex;
    return {
      firstName: FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
      lastName: LAST_NAMES[index % LAST_NAMES.length],
      jersey: JERSEYS[index % JERSEYS.length],
    };
  });
}

export const HOST_CLUB_NAME = 'Northside Basketball Club';

export const HOST_TEAMS = {
  hawks: {
    name: 'Northside Hawks',
    ageGroup: '14U',
    color: '#1D4ED8',
    logoName: 'hawks',
    coachEmails: [getLoginEmail('coach')],
    socialLinks: [
      { kind: 'website', url: 'https://example.com/northside' },
      { kind: 'instagram', url: 'https://example.com/northsidehawks' },
    ],
    players: [
      { jersey: '12', firstName: 'Maya', lastName: 'Raman' },
      { jersey: '3', firstName: 'Ava', lastName: 'Thompson' },
      { jersey: '7', firstName: 'Jordan', lastName: 'Kim', privacyMode: 'jersey_only' },
      { jersey: '21', firstName: 'Nia', lastName: 'Brooks' },
      { jersey: '34', firstName: 'Sofia', lastName: 'Delgado' },
      { jersey: '0', firstName: 'Emma', lastName: 'Walsh' },
      { jersey: '00', firstName: 'Zoë', lastName: 'Patel' },
      { jersey: '15', firstName: 'Riley', lastName: 'Chen', privacyMode: 'hidden' },
      { jersey: '42', firstName: 'Alexandria', lastName: 'Montgomery-Vance' },
    ],
  },
  falcons: {
    name: 'Northside Falcons',
    ageGroup: '13U',
    color: '#1E3A5F',
    players: buildRoster(0),
  },
} satisfies Record<string, DemoTeam>;

function buildGuestTeam(index: number, fields: DemoTeam): DemoTeam {
  return { ageGroup: '14U', players: buildRoster(index), ...fields };
}

/** Each belongs to a club of its own, which gave the host its invite code. */
export const GUEST_TEAMS = {
  storm: buildGuestTeam(1, { name: 'River City Storm', color: '#6D28D9', logoName: 'storm' }),
  heat: buildGuestTeam(2, { name: 'Harbor Heat', color: '#B4410C', logoName: 'heat' }),
  summit: buildGuestTeam(3, { name: 'Summit Peaks', color: '#0F766E', logoName: 'summit' }),
  comets: buildGuestTeam(4, { name: 'Eastgate Comets', color: '#9D174D', logoName: 'comets' }),
  lynx: buildGuestTeam(5, { name: 'Lakeview Lynx', color: '#3F6212' }),
  bison: buildGuestTeam(6, { name: 'Cedar Valley Bison', color: '#854D0E' }),
};

export type DemoTeamKey = keyof typeof HOST_TEAMS | keyof typeof GUEST_TEAMS;
