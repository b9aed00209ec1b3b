/** Formats a count with a regular English noun: "1 play", "3 plays". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
