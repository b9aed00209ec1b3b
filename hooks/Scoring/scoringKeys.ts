export const scoringKeys = {
  assignedGames: (userId: string | undefined) => ['scoring', 'assignedGames', userId] as const,
  recipients: (gameId: string) => ['scoring', 'recipients', gameId] as const,
  reopenings: (gameId: string) => ['scoring', 'reopenings', gameId] as const,
};
