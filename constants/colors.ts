const sharedColors = {
  gold: '#C9AC6B',
  onGold: '#1D1D1D',
  live: '#CC0000',
  onTeam: '#FFFFFF',
  teamOutline: '#FFFFFF59',
  teamOverlay: '#00000099',
  teamShade: '#000000',
  courtFloor: '#E5CFB3',
  courtLane: '#E2C098',
  courtLine: '#7A5A3A',
  qrLight: '#FFFFFF',
  qrDark: '#1D1D1D',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  page: '#FFFFFF',
  card: '#EEEEEE',
  divider: '#C8C8C8',
  outline: '#888888',
  text: '#1D1D1D',
  textSecondary: '#555555',
  textMuted: '#6A6A6A',
  inverse: '#1D1D1D',
  onInverse: '#FFFFFF',
  red: '#CC0000',
  green: '#177901',
  orange: '#A84A00',
  yellow: '#7A6200',
  blue: '#0062CC',
  onStatus: '#FFFFFF',
  redTint: '#FFE3E3',
  greenTint: '#E0F3DC',
  yellowTint: '#FFF3C4',
  scrim: '#0000007A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  page: '#1D1D1D',
  card: '#2E2E2E',
  divider: '#4A4A4A',
  outline: '#888888',
  text: '#FFFFFF',
  textSecondary: '#AAAAAA',
  textMuted: '#9A9A9A',
  inverse: '#FFFFFF',
  onInverse: '#1D1D1D',
  red: '#FF7070',
  green: '#4CAF50',
  orange: '#FF9447',
  yellow: '#FACC15',
  blue: '#5AA9FF',
  onStatus: '#1D1D1D',
  redTint: '#4A1C1C',
  greenTint: '#18301A',
  yellowTint: '#3D3410',
  scrim: '#000000A8',
};

/** White text has a contrast of at least 5.4:1 on each of these. */
export const TEAM_COLORS = [
  '#1D4ED8',
  '#B4410C',
  '#0F766E',
  '#6D28D9',
  '#9D174D',
  '#1E3A5F',
  '#3F6212',
  '#854D0E',
] as const;

/** An event's header. An event has no colour of its own. */
export const EVENT_COLOR = '#1E3A5F';
