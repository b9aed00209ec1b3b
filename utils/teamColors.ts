/** Appends an alpha channel (0 to 1) to a #RRGGBB colour. */
export function addAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}
