/** Returns the first characters of the first two words, or the first two of a single word. */
export function getTeamInitials(teamName: string): string {
  const words = teamName.trim().split(/\s+/);
  const characters = words.length > 1 ? words.map((word) => [...word][0]) : [...teamName.trim()];
  return characters.slice(0, 2).join('').toUpperCase();
}
