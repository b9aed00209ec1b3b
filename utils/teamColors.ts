import { TEAM_COLORS } from '@/constants/colors';

/** Returns two distinct colours: on a collision the away team takes the next palette entry. */
export function getMatchupColors(awayColor: string, homeColor: string) {
  if (awayColor !== homeColor) return { awayColor, homeColor };
  const homeIndex = TEAM_COLORS.findIndex((color) => color === homeColor);
  return { awayColor: TEAM_COLORS[homeIndex + 1] ?? TEAM_COLORS[0], homeColor };
}

/** Appends an alpha channel (0 to 1) to a #RRGGBB colour. */
export function addAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}
