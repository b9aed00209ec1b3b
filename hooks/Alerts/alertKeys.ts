export const alertKeys = {
  list: ['alerts', 'list'] as const,
  unreadCount: ['alerts', 'unreadCount'] as const,
  pushRegistration: ['alerts', 'pushRegistration'] as const,
};
