import type { FollowTarget } from '@/services/api/follows';

const all = ['follows'] as const;

export const followKeys = {
  all,
  list: [...all, 'list'] as const,
  games: [...all, 'games'] as const,
  alertSettings: [...all, 'alertSettings'] as const,
  toggleChange: (target?: FollowTarget) => [...all, 'toggleChange', target?.id ?? 'all'] as const,
};
