export const PROGRAM_TYPE_OPTIONS = [
  { value: 'club', label: 'Club' },
  { value: 'high_school', label: 'High school' },
] as const;

export const AGE_GROUPS = [
  '8U',
  '9U',
  '10U',
  '11U',
  '12U',
  '13U',
  '14U',
  '15U',
  '16U',
  '17U',
] as const;

export const MAX_COACH_EMAIL_COUNT = 10;
export const MAX_SOCIAL_LINK_COUNT = 10;
