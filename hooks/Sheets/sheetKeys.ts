const all = ['sheets'] as const;

export const sheetKeys = {
  all,
  staffedTeams: ['staffedTeams'] as const,
  list: (teamId: string) => [...all, teamId] as const,
};
